import { createStore } from 'zustand/vanilla';

import { createContactFlows } from '@/features/contact/contactFlows';
import { FlowExit } from '@/features/contact/FlowExit';
import { ContactTooLargeError } from '@/lib/snapshot';

const IDLE_STATE = { activeFlow: null, prompt: null, outcome: null };

function getOutcomeType(error) {
  if (error instanceof FlowExit) {
    return error.outcomeType;
  }
  return error instanceof ContactTooLargeError ? 'contactTooLarge' : 'readFailed';
}

/** Runs one contact flow at a time, and holds its open `prompt` and its final `outcome`. */
export function createContactFlowStore({ contacts, contactStore }) {
  let abortController = null;

  return createStore((set, get) => {
    function abortFlow() {
      abortController?.abort();
      get().prompt?.submitAnswer(false);
      set(IDLE_STATE);
    }

    async function runFlow(flowName, ...flowArguments) {
      if (get().activeFlow) {
        return;
      }
      abortController = new AbortController();
      const { signal } = abortController;
      set({ ...IDLE_STATE, activeFlow: flowName });

      async function confirmPrompt(prompt) {
        if (signal.aborted || !(await showPrompt(prompt))) {
          throw new FlowExit('cancelled');
        }
      }

      const flows = createContactFlows({ contacts, contactStore, confirmPrompt, signal });
      const outcome = await flows[flowName](...flowArguments).catch((error) => ({
        type: getOutcomeType(error),
      }));
      if (!signal.aborted) {
        set({ ...IDLE_STATE, outcome });
      }
    }

    function showPrompt(prompt) {
      return new Promise((resolve) => {
        function submitAnswer(isConfirmed) {
          set({ prompt: null });
          resolve(isConfirmed);
        }
        set({ prompt: { ...prompt, submitAnswer } });
      });
    }

    // Aborts a pending refreshContact, whose result would be for the previous contact.
    function changeContact() {
      if (get().activeFlow === 'refreshContact') {
        abortFlow();
      }
      return runFlow('changeContact');
    }

    return {
      ...IDLE_STATE,
      chooseContact: () => runFlow('chooseContact'),
      createContact: (cancelLabel) => runFlow('createContact', cancelLabel),
      refreshContact: () => runFlow('refreshContact'),
      changeContact,
      abortFlow,
      clearOutcome: () => set({ outcome: null }),
    };
  });
}
