// Importing a CSV file, as the user goes through it: pick, answer what is unclear, preview, import, undo.
import { reportingFailure } from '../../components/overlay/ask';
import { withProgress } from '../../components/overlay/progress';
import { present } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import type { Receipt } from '../../ledger/command';
import { HEADINGS, RowRefusal } from '../../ledger/csv/columns';
import {
  applyImport,
  FIRST_CHOICES,
  planImport,
  StalePlan,
  type ImportChoices,
  type ImportPlan,
} from '../../ledger/csv/import';
import { topicOf, Unanswered } from '../../ledger/csv/questions';
import { readCsv, type CsvFile } from '../../ledger/csv/read';
import { Cancelled, stageOf, type Pace } from '../../ledger/pace';
import { Refusal } from '../../ledger/refusal';
import { keepAutomaticBackup } from '../../services/backups/automatic';
import { pickText } from '../../services/files/pickText';
import { device, store } from '../../services/store';
import { t } from '../../services/texts';
import { askAboutFile } from './askAboutFile';
import { ImportPreview } from './ImportPreview';

function namePlace(error: unknown): never {
  if (!(error instanceof RowRefusal)) throw error;
  const row = String(error.row);
  const place = error.column ? t('csv.atCell', { row, column: HEADINGS[error.column] }) : t('csv.atRow', { row });
  throw new Refusal(error.problems.map((problem) => ({ ...problem, place })));
}

async function planAsking(file: CsvFile, choices: ImportChoices): Promise<ImportPlan> {
  try {
    return await withProgress(t('csv.checking'), async (pace) =>
      planImport(file, { ledger: await store.whole(), device, choices }, pace),
    );
  } catch (error) {
    if (!(error instanceof Unanswered)) namePlace(error);
    const answer = await askAboutFile(error.question);
    if (answer === undefined) throw new Cancelled();
    return planAsking(file, { ...choices, answers: { ...choices.answers, [topicOf(error.question)]: answer } });
  }
}

async function commit(plan: ImportPlan, pace: Pace): Promise<Receipt> {
  await keepAutomaticBackup(await store.whole(), 'import', stageOf(pace, 0, 0.5));
  // The last chance to cancel.
  await pace(0.5);
  return store.run(applyImport(plan));
}

async function previewAndCommit(file: CsvFile, choices: ImportChoices, again: boolean): Promise<void> {
  const first = await planAsking(file, choices);
  const plan = await present<ImportPlan>((close) => (
    <ImportPreview first={first} again={again} replan={(changed) => planAsking(file, changed)} close={close} />
  ));
  if (!plan) return;
  try {
    const receipt = await withProgress(t('csv.importing'), (pace) => commit(plan, pace));
    offerUndo(receipt, t('csv.imported', { count: plan.change.operations.length }));
  } catch (error) {
    if (!(error instanceof StalePlan)) throw error;
    await previewAndCommit(file, plan.choices, true);
  }
}

async function pickCsv(): Promise<CsvFile> {
  const text = await pickText();
  return withProgress(t('csv.reading'), (pace) => readCsv(text, pace)).catch(namePlace);
}

export function importCsv(): Promise<void> {
  return reportingFailure(async () => previewAndCommit(await pickCsv(), FIRST_CHOICES, false));
}
