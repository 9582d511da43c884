import { ImportColumnsStep } from './ImportColumnsStep.jsx';
import { ImportFileStep } from './ImportFileStep.jsx';
import { ImportPreviewStep } from './ImportPreviewStep.jsx';
import { ImportProgress } from './ImportProgress.jsx';
import { ImportResultStep } from './ImportResultStep.jsx';
import { useImport } from './useImport.js';

const STEPS = {
  file: ImportFileStep,
  columns: ImportColumnsStep,
  preview: ImportPreviewStep,
  result: ImportResultStep,
};

export function ImportScreen({ route }) {
  const importState = useImport(route.params?.collection);
  const Step = STEPS[importState.step];

  return importState.request ? <ImportProgress request={importState.request} /> : <Step importState={importState} />;
}
