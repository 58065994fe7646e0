import { buildPickedFile } from '../../support/fakeFiles';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectNoText,
  fillFields,
  fillDose,
  launchOnAnimal,
  pressControls,
  pressControlTwice,
  selectOption,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
  await phone.addCase(await phone.addAnimal());
  await launchOnAnimal(phone);
});

async function prepareAnimal() {
  await pressControls('Back', 'Add animal');
  await fillFields({ 'Ear tag': 'B-7' });
}

async function prepareTreatment() {
  await pressControls('Treat');
  await fillDose();
}

async function prepareExamination() {
  await pressControls(/^Respiratory/, 'Examine');
  await fillFields({ Temperature: '39' });
}

async function prepareClosing() {
  await pressControls(/^Respiratory/, 'Close case', 'Recovered');
  await selectOption('Final diagnosis', 'Cough');
}

async function prepareCalculator() {
  await pressControls('Back', 'Today', 'Calculator');
  await fillDose();
}

async function prepareTask() {
  await pressControls('Back', 'Tasks', 'Add task');
  await fillFields({ Task: 'Call the lab' });
}

async function prepareImport() {
  phone.files.pickedFile = buildPickedFile('Tag,Sex\nB-7,F');
  await pressControls('Back', 'More options', 'Import a herd list', 'Choose a file');
}

it.each([
  ['Save', 'animals', prepareAnimal],
  ['Save, add next', 'animals', prepareAnimal],
  ['Save and examine', 'cases', () => pressControls('New case', 'Lameness', 'Mild')],
  ['Save examination', 'examinations', prepareExamination],
  ['Close case', 'cases', prepareClosing],
  ['Save', 'treatments', prepareTreatment],
  ['Save, add another drug', 'treatments', prepareTreatment],
  ['Attach to case', 'treatments', prepareCalculator],
  ['Save', 'tasks', prepareTask],
  ['Import 1 animal', 'animals', prepareImport],
  ['Start', 'drillAttempts', () => pressControls('Back', 'Today', 'Drill')],
])('a double tap on "%s" writes to %s once', async (buttonName, tableName, prepareScreen) => {
  await prepareScreen();
  const statements: string[] = [];
  phone.state.interceptStatement = (sql) => void statements.push(sql);

  await pressControlTwice(buttonName);

  expect(statements.filter((sql) => sql.startsWith(`INSERT INTO ${tableName}`))).toHaveLength(1);
  await expectNoText('That didn’t work');
});
