import { useEffect, useState } from 'react';

import { useAuth } from '@/context/auth';

/** Text state that survives closing the app, in encrypted storage. Blank text is removed. */
export function useStoredText(key: string): [string, (text: string) => void] {
  const { accountStorage } = useAuth();
  const [text, setText] = useState('');

  useEffect(() => {
    void accountStorage.getItem(key).then((stored) => setText((typed) => typed || (stored ?? '')));
  }, [accountStorage, key]);

  function changeText(nextText: string): void {
    setText(nextText);
    void (nextText ? accountStorage.setItem(key, nextText) : accountStorage.removeItem(key));
  }

  return [text, changeText];
}
