import type { AppImportKind, ImportOptions, ImportPreview } from '@field-visit/domain';
import { useState } from 'react';
import { applyImport, previewImport } from '@/data/actions/imports';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import type { PickedFile } from '@/services/file-picker';
import { playHaptic } from '@/ui/haptics';

interface Source {
  file: PickedFile;
  options: ImportOptions;
}

/** The steps of one import: pick a file, preview it under some options, and apply it. */
export function useImport(kind: AppImportKind) {
  const userRuntime = useUserRuntime();
  const [source, setSource] = useState<Source>();
  const [preview, setPreview] = useState<ImportPreview>();
  const [result, setResult] = useState<ImportPreview>();
  const [appliedSource, setAppliedSource] = useState<Source>();
  const [sentFraction, setSentFraction] = useState(0);

  const previewAction = useAction(async (nextSource: Source) => {
    setSource(nextSource);
    setPreview(undefined);
    setSentFraction(0);
    const request = { kind, ...nextSource, onProgress: setSentFraction };
    setPreview(await previewImport(userRuntime, request));
  });

  const pickAction = useAction(async () => {
    const file = await userRuntime.services.filePicker.pickSpreadsheet();
    if (file) previewAction.run({ file, options: {} });
  });

  const applyAction = useAction(async (confirmedSource: Source) => {
    setAppliedSource(confirmedSource);
    const request = { kind, ...confirmedSource, onProgress: setSentFraction };
    setResult(await applyImport(userRuntime, request));
    playHaptic('success');
  });

  // A failure says nothing about a file that was chosen after it.
  const applyError = appliedSource === source ? applyAction.error : null;

  return {
    source,
    preview,
    result,
    sentFraction,
    pickAction,
    previewAction,
    applyAction: { ...applyAction, error: applyError },
  };
}
