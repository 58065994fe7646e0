import { buildPickedFile } from '../../support/fakeFiles';
import { createFakePhone, type FakePhone } from '../../support/fakePhone';
import {
  expectNoText,
  fill,
  fillDose,
  launchOnAnimal,
  press,
  pressTwice,
  selectOption,
} from '../../support/screenActions';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createFakePhone();
  await phone.addCase(await phone.addAnimal());
  await launchOnAnimal(phone);
});

async function prepareAnimal() {
  await press('Back', 'Add animal');
  await fill({ 'Ear tag': 'B-7' });
}

async function prepareTreatment() {
  await press('Treat');
  await fillDose();
}

async function prepareExamination() {
  await press(/^Respiratory/, 'Examine');
  await fill({ Temperature: '39' });
}

async function prepareClosing() {
  await press(/^Respiratory/, 'Close case', 'Recovered');
  await selectOption('Final diagnosis', 'Cough');
}

async function prepareCalculator() {
  await press('Back', 'Today', 'Calculator');
  await fillDose();
}

async function prepareTask() {
  await press('Back', 'Tasks', 'Add task');
  await fill({ Task: 'Call the lab' });
}

async function prepareImport() {
  phone.files.pickedFile = buildPickedFile('Tag,Sex\nB-7,F');
  await press('Back', 'More options', 'Import a herd list', 'Choose a file');
}

it.each([
  ['Save', 'animals', prepareAnimal],
  ['Save, add next', 'animals', prepareAnimal],
  ['Save and examine', 'cases', () => press('New case', 'Lameness', 'Mild')],
  ['Save examination', 'examinations', prepareExamination],
  ['Close case', 'cases', prepareClosing],
  ['Save', 'treatments', prepareTreatment],
  ['Save, add another drug', 'treatments', prepareTreatment],
  ['Attach to case', 'treatments', prepareCalculator],
  ['Save', 'tasks', prepareTask],
  ['Import 1 animal', 'animals', prepareImport],
  ['Start', 'drillAttempts', () => press('Back', 'Today', 'Drill')],
])('a double tap on "%s" writes to %s once', async (buttonName, tableName, prepareScreen) => {
  await prepareScreen();
  const statements: string[] = [];
  phone.state.interceptStatement = (sql) => void statements.push(sql);

  await pressTwice(buttonName);

  expect(statements.filter((sql) => sql.startsWith(`INSERT INTO ${tableName}`))).toHaveLength(1);
  await expectNoText('That didn’t work');
});
