import { openSharedFile } from '../preview/connectFileServices';
import {
  Choice,
  Controls,
  FAULT_MODES,
  PanelSection,
  type PanelProps,
} from './controls';

export function FilePanel({ services }: PanelProps) {
  const { fileSharing, filePicker, pdfRenderer } = services;
  const lastFile = fileSharing.sharedFiles.at(-1);
  return (
    <PanelSection title="Files">
      <Choice
        label="PDF rendering"
        options={FAULT_MODES}
        value={pdfRenderer.faults.getMode('renderPdf')}
        onChange={mode => pdfRenderer.faults.setMode(mode)}
      />
      <Choice
        label="File writes"
        options={FAULT_MODES}
        value={fileSharing.faults.getMode('writeTemporaryFile')}
        onChange={mode =>
          fileSharing.faults.setMode(mode, 'writeTemporaryFile')
        }
      />
      <Choice
        label="Share sheet"
        options={['shared', 'cancelled']}
        value={fileSharing.result}
        onChange={result => {
          fileSharing.result = result;
        }}
      />
      <Choice
        label="File reads"
        options={FAULT_MODES}
        value={filePicker.faults.getMode('readText')}
        onChange={mode => filePicker.faults.setMode(mode, 'readText')}
      />
      <Controls label="Temporary files">
        {fileSharing.temporaryFiles.size}
      </Controls>
      {lastFile && (
        <Controls label="Last file">
          <button onClick={() => openSharedFile(lastFile)}>
            {lastFile.fileName}
          </button>
        </Controls>
      )}
    </PanelSection>
  );
}
