import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { guideRegion, WHOLE_VIEW } from '../../services/camera/guideRegion';
import { percent } from '../../styles/captureStyles';
import type { Camera, ViewfinderProps } from '../../types/camera';
import type { Rect } from '../../types/geometry';
import { SAMPLE_DRAWINGS } from '../samples/drawings';
import { cutOut, loadPicture } from './browserPhotos';
import { pointLensAt, sampleAddress, useLens } from './lens';

async function photographPicture(address: string) {
  const picture = await loadPicture(address);
  await picture.decode();
  return cutOut(picture, {
    x: 0,
    y: 0,
    width: picture.width,
    height: picture.height,
  });
}

function photographWebcam(video: HTMLVideoElement, guide: Rect) {
  const frame = { width: video.videoWidth, height: video.videoHeight };
  return cutOut(
    video,
    guideRegion(guide, video.getBoundingClientRect(), frame),
  );
}

function Viewfinder({ ref, guide, onReady }: ViewfinderProps): ReactElement {
  const scene = useLens(lens => lens.scene);
  const video = useRef<HTMLVideoElement>(null);
  const chooser = useRef<HTMLInputElement>(null);
  const [hint, setHint] = useState('Give the camera something to see.');
  const { x, y, width, height } = guide ?? WHOLE_VIEW;

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      typeof scene === 'string'
        ? photographPicture(scene)
        : photographWebcam(video.current!, guide ?? WHOLE_VIEW),
  }));

  useEffect(() => {
    if (typeof scene === 'string') {
      onReady({ hasTorch: false });
    } else if (video.current) {
      video.current.srcObject = scene;
    }
  }, [scene, onReady]);

  const startWebcam = () =>
    navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: 1920 } })
      .then(pointLensAt, ({ name }: Error) =>
        name === 'NotAllowedError'
          ? useLens.setState({ allowed: false })
          : setHint('No webcam was found.'),
      );

  return (
    <div className="lens">
      {scene === null && <p>{hint}</p>}
      {typeof scene === 'string' && (
        <img
          alt=""
          src={scene}
          style={{
            left: percent(x),
            top: percent(y),
            width: percent(width),
            height: percent(height),
          }}
        />
      )}
      {scene instanceof MediaStream && (
        <video
          ref={video}
          autoPlay
          muted
          playsInline
          onPlaying={() => onReady({ hasTorch: false })}
        />
      )}
      <div className="lens-sources">
        <button onClick={() => chooser.current?.click()}>Choose a photo</button>
        <select
          aria-label="Samples"
          value=""
          onChange={({ target }) => pointLensAt(sampleAddress(target.value))}
        >
          <option value="">Samples</option>
          {Object.entries(SAMPLE_DRAWINGS).map(([id, { title }]) => (
            <option key={id} value={id} label={title} />
          ))}
        </select>
        <button onClick={startWebcam}>Webcam</button>
      </div>
      <input
        ref={chooser}
        hidden
        type="file"
        accept="image/*"
        onChange={({ target }) =>
          target.files?.[0] && pointLensAt(URL.createObjectURL(target.files[0]))
        }
      />
    </div>
  );
}

const request = async () => useLens.getState().allowed;

/** A chosen picture is taken whole, as if it exactly filled the framing guide. */
export const browserCamera: Camera = {
  useAccess: () => ({
    status: useLens(lens => lens.allowed) ? 'granted' : 'denied',
    request,
  }),
  openSettings: async () => useLens.setState({ allowed: true }),
  Viewfinder,
};
