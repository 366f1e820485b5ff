/** `answerLetters` is the key, such as 'B', or 'AC' for a question with several correct options and partial marks. */
export function buildChoiceQuestion(topic, text, options, answerLetters, solution) {
  const correct = [...answerLetters].map((letter) => 'ABCD'.indexOf(letter)).join();
  const multipleFields = answerLetters.length > 1 && { allowMultiple: true, marksPerCorrectOption: 1, negative: 2 };
  return { type: 'mcq', topic, text, options, correct, solution, ...multipleFields };
}

export function buildNumericQuestion(topic, text, correct, solution) {
  return { type: 'numeric', topic, text, correct, solution };
}
