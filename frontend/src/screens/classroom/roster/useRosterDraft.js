import {
  MAX_ROSTER_LENGTH,
  parseRoster,
  ROSTER_NOT_TEXT_MESSAGE,
  ROSTER_TOO_LONG_MESSAGE,
} from '@sureline/core/classroom';
import { getDocumentAsync } from 'expo-document-picker';
import { useMemo, useState } from 'react';
import { readPickedFile } from '../../../platform/readPickedFile';

// Windows reports CSV files as Excel's type.
const ROSTER_MIME_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];

function applyCorrections(pupils, corrections) {
  return pupils.flatMap((pupil) => {
    const key = `${pupil.displayName}/${pupil.sourceName}`;
    return corrections[key] === null
      ? []
      : { ...pupil, key, displayName: corrections[key] ?? pupil.displayName };
  });
}

/**
 * The pasted or imported `text` of a roster, and the `pupils` read from it with the teacher's
 * corrections applied. A correction survives edits to other lines of `text`.
 */
export function useRosterDraft(takenNames) {
  const [text, setText] = useState('');
  const [fileError, setFileError] = useState(null);
  const [swapsNames, setSwapsNames] = useState(false);
  // Maps a pupil's key to their corrected name, or to null once removed.
  const [corrections, setCorrections] = useState({});
  const roster = useMemo(
    () => parseRoster(text, { takenNames, swapsNames }),
    [text, takenNames, swapsNames],
  );

  const pupils = useMemo(() => applyCorrections(roster.pupils, corrections), [roster, corrections]);

  function changeText(nextText) {
    setText(nextText);
    setFileError(null);
  }

  async function importFile() {
    try {
      const { canceled, assets } = await getDocumentAsync({
        type: ROSTER_MIME_TYPES,
        base64: false,
      });
      if (canceled) return;
      if (assets[0].size > MAX_ROSTER_LENGTH) return setFileError(ROSTER_TOO_LONG_MESSAGE);
      const fileText = await readPickedFile(assets[0]);
      const { error } = parseRoster(fileText);
      if (error) setFileError(error);
      else changeText(fileText);
    } catch {
      setFileError(ROSTER_NOT_TEXT_MESSAGE);
    }
  }

  const renamePupil = (key, name) => setCorrections((current) => ({ ...current, [key]: name }));

  return {
    ...roster,
    text,
    pupils,
    swapsNames,
    error: fileError ?? roster.error,
    changeText,
    importFile,
    renamePupil,
    removePupil: (key) => renamePupil(key, null),
    toggleNameOrder: () => setSwapsNames(!swapsNames),
  };
}
