import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createPreviewServices } from './preview/previewServices';
import { Tools } from './preview/Tools';

const services = createPreviewServices();
const phone = createRoot(document.getElementById('root')!);
const tools = createRoot(document.getElementById('tools')!);
let launches = 0;

function launch() {
  phone.render(<App key={launches++} services={services} />);
}

// A phone runs the app once. Two tabs would write over each other, so the newest wins.
navigator.locks
  .request('jamraka', { steal: true }, () => {
    launch();
    tools.render(<Tools services={services} relaunch={launch} />);
    return new Promise(() => {});
  })
  .catch(() => {
    phone.render(<p>Jamraka is open in another tab. Reload to use it here.</p>);
    tools.unmount();
  });
