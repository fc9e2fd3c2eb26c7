import { useMutation } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useApi } from '../context/SessionContext';
import { uploadMedia } from '../services/media/upload';
import { removeById } from '../utils/lists';

/**
 * An upload that is waiting, running or has failed.
 * @typedef {{id: number, file: import('../services/media/pickers').LocalFile, progress: number,
 *   error: Error | null}} Upload
 */

/**
 * Uploads files one at a time, so `onUploaded(url)` is called in the order of selection. With `isSingle`, a new
 * file replaces the unfinished one. Unmounting cancels every upload.
 */
export function useUploads({ purpose, eventId, isSingle = true, onUploaded, onError }) {
  const api = useApi();
  const { createFilePart } = useAdapters();
  const [uploads, setUploads] = useState(/** @type {Upload[]} */ ([]));
  const [mutex] = useState(() => new Mutex());
  const [controllersById] = useState(() => new Map());
  const lastIdRef = useRef(0);
  // `picker.isPending` changes only at the next render, and a second launch would discard the first one's files.
  const isPickingRef = useRef(false);

  useEffect(() => () => controllersById.forEach((controller) => controller.abort()), [controllersById]);

  function updateUpload(id, fields) {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)));
  }

  function removeUpload(id) {
    controllersById.get(id)?.abort();
    controllersById.delete(id);
    setUploads((current) => removeById(current, id));
  }

  async function runUpload({ id, file }) {
    const { signal } = controllersById.get(id);
    const onProgress = (progress) => updateUpload(id, { progress });
    updateUpload(id, { progress: 0, error: null });
    try {
      const options = { purpose, eventId, createFilePart, signal, onProgress };
      const url = await mutex.runExclusive(() => uploadMedia(api, file, options));
      if (!signal.aborted) onUploaded(url);
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { error });
      onError?.();
    }
  }

  function addFile(file) {
    if (isSingle) [...controllersById.keys()].forEach(removeUpload);
    lastIdRef.current += 1;
    const upload = { id: lastIdRef.current, file, progress: 0, error: null };
    controllersById.set(upload.id, new AbortController());
    setUploads((current) => [...current, upload]);
    runUpload(upload);
  }

  const picker = useMutation({ mutationFn: (pickFiles) => pickFiles() });

  /** `pickFiles` is a function of services/media/pickers. */
  function pickAndUpload(pickFiles) {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    picker.mutate(pickFiles, {
      onSuccess: (files) => files.forEach(addFile),
      onSettled: () => {
        isPickingRef.current = false;
      },
    });
  }

  return {
    uploads,
    hasUploads: uploads.length > 0,
    pickerError: picker.error,
    /** Stays true after the picker has closed, while the system copies the files or downloads them from iCloud. */
    isPicking: picker.isPending,
    pickAndUpload,
    addFile,
    retryUpload: runUpload,
    removeUpload,
  };
}
