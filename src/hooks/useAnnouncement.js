import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';

/** Has the screen reader speak `text` whenever it changes to a non-empty value. */
export function useAnnouncement(text) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (text) {
      screenReader.announceText(text);
    }
  }, [screenReader, text]);
}
