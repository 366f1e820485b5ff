import { useState } from 'react';
import { FileStep } from './FileStep.js';
import { PreviewStep } from './PreviewStep.js';
import { ProgressStep } from './ProgressStep.js';
import { useRosterImport } from './useRosterImport.js';

export function RosterImportScreen() {
  const [preview, setPreview] = useState(null);
  const rosterImport = useRosterImport();

  function restartImport() {
    setPreview(null);
    rosterImport.resetImport();
  }

  if (!preview) {
    return <FileStep onPreview={setPreview} />;
  }
  if (!rosterImport.progress) {
    return (
      <PreviewStep
        preview={preview}
        onChangePreview={setPreview}
        onImport={(rows) => rosterImport.startImport(preview.batchId, rows)}
      />
    );
  }
  return <ProgressStep preview={preview} rosterImport={rosterImport} onRestart={restartImport} />;
}
