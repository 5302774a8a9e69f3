import { useEffect, useState } from 'react';
import { useStores } from '../../store/context';

/** Asks for the camera once. A refusal counts, even if Android would ask again. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const { useAccess } = useStores().camera;
  const { status, request } = useAccess();
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    if (status === 'askable') {
      request().then(
        granted => setRefused(!granted),
        () => setRefused(true),
      );
    }
  }, [status, request]);

  if (status === 'askable') {
    return refused ? 'denied' : 'asking';
  }
  return status;
}
