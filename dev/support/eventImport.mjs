import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { runServerCommand } from './serverProcess.mjs';

function formatCsv(rows) {
  return stringify(rows, { header: true, columns: [...new Set(rows.flatMap(Object.keys))] });
}

/**
 * Runs `import-event` and resolves to the event ID. `event` is the content of event.json, and the
 * rows of each table are objects keyed by column name.
 */
export async function importEvent(databaseUrl, { event, layout, landmarks = [], circles }) {
  const directory = await mkdtemp(join(tmpdir(), 'meguri-event-'));
  try {
    await writeFile(join(directory, 'event.json'), JSON.stringify({ status: 'published', ...event }));
    await writeFile(join(directory, 'layout.csv'), formatCsv(layout));
    await writeFile(join(directory, 'circles.csv'), formatCsv(circles));
    if (landmarks.length > 0) await writeFile(join(directory, 'landmarks.csv'), formatCsv(landmarks));
    return Number(await runServerCommand(databaseUrl, ['import-event', directory, '--allow-withdrawals']));
  } finally {
    await rm(directory, { recursive: true });
  }
}
