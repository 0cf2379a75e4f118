import { createRoot } from 'react-dom/client';
import App from '../App';
import { i18n } from '../src/i18n/i18n';
import { DevPanel } from './panel/DevPanel';
import { createPreviewServices } from './preview/createPreviewServices';
import { FakeInvoiceApp } from './preview/FakeInvoiceApp';
import { readPreviewOptions } from './preview/previewOptions';

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  const services = await createPreviewServices(options);
  window.previewServices = services;
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  appRoot.render(
    <>
      <App services={services} />
      <FakeInvoiceApp services={services} />
    </>,
  );

  // The body is the phone's frame, so the panel goes beside it.
  const panel = document.createElement('aside');
  panel.id = 'panel';
  document.documentElement.append(panel);
  createRoot(panel).render(<DevPanel services={services} options={options} />);
}

const appRoot = createRoot(document.querySelector('#root') as HTMLElement);
startPreview().catch(error => appRoot.render(<pre>{String(error)}</pre>));
