import {useEffect, useState} from 'react';

interface LoadState<Value> {
  value?: Value;
  hasFailed: boolean;
}

/** Runs `load` on mount, when its identity changes and on `retry`. */
export function useAsyncLoad<Value>(load: () => Promise<Value>) {
  const [state, setState] = useState<LoadState<Value>>({hasFailed: false});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setState({value, hasFailed: false}),
      () => isCurrent && setState({hasFailed: true}),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, retryCount]);

  return {...state, retry: () => setRetryCount(count => count + 1)};
}
