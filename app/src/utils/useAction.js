import { useState } from 'react';

/** Runs something that can fail, and keeps whether it is under way and what went wrong. */
export function useAction(action) {
  const [state, setState] = useState({ isBusy: false, error: null, result: undefined });
  async function run(...parts) {
    setState({ isBusy: true, error: null });
    try {
      setState({ isBusy: false, error: null, result: await action(...parts) });
    } catch (error) {
      setState({ isBusy: false, error: error.message });
    }
  }
  return { ...state, run };
}
