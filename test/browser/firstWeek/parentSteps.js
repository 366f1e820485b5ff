import { defineStep } from './fixture.js';

export function defineParentSteps({ admin, teacher, student, parent }) {
  defineStep('a new parent links to the student and sees the result', async () => {
    await parent.signUp('Parent');
    await parent.tapButtons('Link your child');
    await parent.fillFields({ 'Your child’s mobile number': student.phone });
    await parent.tapButtons('Send request');
    await admin.tapTab('Parent links');
    await admin.tapButtons(new RegExp(parent.name));
    await admin.pickOption(new RegExp(student.name));
    await admin.tapButtons('Approve link');

    await parent.waitForText('8 / 8');
  });

  defineStep('the parent pays the second instalment online', async () => {
    await parent.tapTab('Fees');
    await parent.tapButtons('Pay ₹2,500 now', 'Pay ₹2,500');

    await parent.waitForText('Receipt number');
  });

  defineStep("the teacher's announcement appears in the parent's Notices", async () => {
    await teacher.navigateBack();
    await teacher.tapTab('Console');
    await teacher.tapButtons(/^Announcement/);
    await teacher.fillFields({ Title: 'Sky watch', Details: 'Bring a torch on Friday.' });
    await teacher.tapButtons('Post announcement');
    await parent.navigateBack();
    await parent.tapTab('Notices');

    await parent.waitForButton('Sky watch');
  });

  defineStep("the teacher replies to the parent's message", async () => {
    await parent.tapTab('Chats');
    await parent.tapButtons(new RegExp(teacher.name));
    await parent.fillFields({ 'Write a message': 'How was the first week?' });
    await parent.tapButtons('Send');
    await teacher.tapTab('Parents');
    await teacher.tapButtons(new RegExp(parent.name));
    await teacher.fillFields({ 'Write a message': 'A very good start.' });
    await teacher.tapButtons('Send');

    await parent.waitForText('A very good start.');
  });
}
