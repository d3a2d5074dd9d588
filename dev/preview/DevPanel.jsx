import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { getDefaultSwitches, SWITCH_GROUPS } from '../switches';
import { callLog, switches } from './previewStores';

function formatIdentifier(identifier) {
  return String(identifier).replace(/(?<=[a-z])[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function SwitchSelect({ name, values }) {
  const currentValue = useStore(switches, (state) => state[name]);

  return (
    <label>
      {formatIdentifier(name)}
      <select
        name={name}
        value={currentValue}
        onChange={(event) => switches.setState({ [name]: values[event.target.selectedIndex] })}
      >
        {values.map((value) => (
          <option key={value} value={value}>
            {formatIdentifier(value)}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Flips the fakes' switches. While closed, it is a tab inside the screen's left gutter. */
export function DevPanel({ services }) {
  const [isOpen, setIsOpen] = useState(false);
  const { calls } = useStore(callLog);
  const { watch } = services.watchLink;

  function pressBackButton() {
    setIsOpen(false);
    if (router.canGoBack()) {
      router.back();
    }
  }

  if (!isOpen) {
    return (
      <button className="dev-tab" aria-label="Open dev panel" onClick={() => setIsOpen(true)}>
        DEV
      </button>
    );
  }
  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <header>
        <h1>Dev panel</h1>
        <button onClick={() => switches.setState(getDefaultSwitches())}>Reset</button>
        <button onClick={() => setIsOpen(false)}>Close</button>
      </header>
      {Object.entries(SWITCH_GROUPS).map(([groupName, group]) => (
        <section key={groupName}>
          <h2>{groupName}</h2>
          {Object.entries(group).map(([name, values]) => (
            <SwitchSelect key={name} name={name} values={values} />
          ))}
        </section>
      ))}
      <h2>On the phone</h2>
      <button onClick={pressBackButton}>Android back button</button>
      <h2>On the watch</h2>
      <button onClick={watch.eraseCodes}>Erase codes</button>{' '}
      <button onClick={watch.reinstallApp}>Reinstall app</button>
      <h2>Latest device calls</h2>
      <pre>{calls.join('\n')}</pre>
    </aside>
  );
}
