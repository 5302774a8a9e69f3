import { useState, type ReactElement } from 'react';
import type { Services } from '../../types/services';
import { SAMPLE_DRAWINGS } from '../samples/drawings';
import { largeHistory } from '../samples/largeHistory';
import { addSampleHistory } from '../samples/sampleHistory';
import { pointLensAt, sampleAddress, useLens } from './lens';

interface Props {
  services: Services;
  /** Restarts the app, so that it reads what was stored behind its back. */
  relaunch(): void;
}

export function Tools({ services, relaunch }: Props): ReactElement {
  const { scene } = useLens();
  const [loading, setLoading] = useState(false);

  async function load(add: () => Promise<void>) {
    setLoading(true);
    await add().finally(() => setLoading(false));
    relaunch();
  }

  return (
    <>
      <h1>Jamraka preview</h1>
      <p>
        The phone app in your browser. Photos are read here, and nothing leaves
        this computer.
      </p>
      <a href="#root">Show the app</a>

      <h2>1. Start with a history</h2>
      <p>A label takes three earlier prices.</p>
      <button
        disabled={loading}
        onClick={() => load(() => addSampleHistory(services))}
      >
        Load sample history
      </button>
      <button
        disabled={loading}
        onClick={() =>
          load(() => services.priceStore.write({ put: largeHistory(50_000) }))
        }
      >
        Load ten years
      </button>

      <h2>2. Hold something up to the camera</h2>
      <p>Pick one, then tap + in the app and scan it.</p>
      <div className="samples">
        {Object.entries(SAMPLE_DRAWINGS).map(([id, { title }]) => (
          <button
            key={id}
            aria-pressed={scene === sampleAddress(id)}
            onClick={() => pointLensAt(sampleAddress(id))}
          >
            <img alt="" loading="lazy" src={sampleAddress(id)} />
            {title}
          </button>
        ))}
      </div>

      <h2>Try a refusal</h2>
      <p>Open settings, in the app, allows it again.</p>
      <button onClick={() => useLens.setState({ allowed: false })}>
        Deny the camera
      </button>
    </>
  );
}
