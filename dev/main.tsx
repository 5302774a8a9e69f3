import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createPreviewServices } from './preview/previewServices';
import { Tools } from './preview/Tools';

const services = createPreviewServices();
const phone = createRoot(document.getElementById('root')!);
let launches = 0;

function launch() {
  phone.render(<App key={launches++} services={services} />);
}

launch();
createRoot(document.getElementById('tools')!).render(
  <Tools services={services} relaunch={launch} />,
);
