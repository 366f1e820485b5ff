import { buildTimeSlot } from '../../../functions/domain/classSchedule.js';
import { makeUnique } from '../../support/factories.js';
import { getDateFromToday } from '../../support/feeFactories.js';
import { db, defineStep } from './fixture.js';

const PHOTO_PATH = 'dev/seed/assets/opticsPage.png';

async function moveFirstClassToNow(title) {
  const { docs } = await db.collection('liveSessions').where('title', '==', title).orderBy('startAt').limit(1).get();
  await docs[0].ref.update(buildTimeSlot(new Date(), 60));
}

export function defineClassSteps({ teacher, student }) {
  const classTitle = makeUnique('Orbits');

  defineStep("a weekly series appears on the student's Home", async () => {
    await teacher.tapButtons('Schedule a class');
    await teacher.fillFields({ Topic: classTitle });
    await teacher.pickOption('Physics');
    await teacher.pickDate('Date', getDateFromToday(3));
    await teacher.pickOption('Repeat every week', 'switch');
    await teacher.pickOption('Monday', 'checkbox');
    await teacher.tapButtons('Add to schedule');

    await student.waitForText('Join opens 10 minutes before the class.');
  });

  defineStep('the student joins the class, raises a hand and is allowed to speak', async () => {
    await moveFirstClassToNow(classTitle);
    await student.tapButtons('Join');
    await teacher.tapButtons('Start', 'Start class');
    await student.tapButtons('Raise hand');
    await teacher.tapTab(/^Hands/);
    await teacher.tapButtons(`Allow ${student.name}`);

    await student.waitForText('Your mic is on');
  });

  defineStep('the ended class has a recording', async () => {
    await teacher.tapButtons('End class', 'End for everyone');
    await student.tapTab('Recordings');

    await student.waitForButton(classTitle);
  });

  defineStep("the student finds the teacher's material", async () => {
    await teacher.tapTab('Material');
    await teacher.tapButtons('Add material');
    await teacher.pickFile('Gallery', PHOTO_PATH);
    await teacher.waitForButton('Crop Photo 1');
    await teacher.fillFields({ Title: 'Ray diagrams', Chapter: 'Telescopes' });
    await teacher.pickOption('Physics');
    await teacher.tapButtons('Share with batch');
    await student.tapTab('Material');

    await student.waitForButton('Ray diagrams');
  });

  defineStep('the teacher posts an assignment and returns to Console', async () => {
    await teacher.page.waitForURL(/\/batches\//);
    await teacher.navigateBack();
    await teacher.tapTab('Console');
    await teacher.tapButtons(/^Assignment/);
    await teacher.fillFields({ Title: 'Lens sheet', Instructions: 'Solve all three.', 'Maximum marks': '10' });
    await teacher.pickOption('Physics');
    await teacher.tapButtons('Post assignment');
    await teacher.waitForText('0 of 2 submitted');
    await teacher.navigateBack();

    await teacher.page.getByRole('tab', { name: 'Console', selected: true }).waitFor();
  });

  defineStep('the student submits a photo and gets feedback', async () => {
    await student.navigateBack();
    await student.tapButtons(/Lens sheet/);
    await student.pickFile('Gallery', PHOTO_PATH);
    await student.waitForButton('Crop Photo 1');
    await student.tapButtons('Submit work');
    await teacher.tapButtons(/^Grading queue/, 'Start grading');
    await teacher.fillFields({ Marks: '8', Feedback: 'Check the sign in question 2.' });
    await teacher.tapButtons('Save grade');

    await student.waitForText('Check the sign in question 2.');
  });
}
