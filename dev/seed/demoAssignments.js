// `questions` become the attached PDF. A submission has the images in `pageImages`, or else a PDF of `answers`.
// `submissions` has one entry per student of the batch, in order. Null, or no entry, means not submitted.

const UNGRADED = { status: 'submitted' };
const UNGRADED_LATE = { status: 'submitted', isLate: true };

function buildGrades(marksList) {
  return marksList.map((marks) => ({ status: 'graded', marks, feedback: '' }));
}

export const DEMO_ASSIGNMENTS = [
  {
    id: 'assignment-integrals',
    batchId: 'batch-jee',
    authorId: 'teacher-farah',
    title: 'Definite Integrals: Properties',
    instructions: 'Name the property that you use in each step. Do not find an antiderivative unless you need one.',
    dueDayOffset: 5,
    maxMarks: 15,
    questions: [
      'Integrate sin x / (sin x + cos x) from 0 to pi/2.',
      'Integrate x³ cos x from -1 to 1.',
      'Integrate |x - 2| from 0 to 4.',
    ],
  },
  {
    id: 'assignment-moles',
    batchId: 'batch-jee',
    authorId: 'teacher-sanjay',
    title: 'Mole Concept, Sheet 3',
    instructions:
      'Write the balanced equation first and carry the units through every step. Photograph one page at a time, in good light.',
    dueDayOffset: 2,
    maxMarks: 20,
    questions: [
      'How many moles are in 11 g of carbon dioxide?',
      'What mass of water forms when 8 g of methane burns?',
      'Find the molarity of 4 g of NaOH in 250 mL of solution.',
    ],
    answers: ['11 / 44 = 0.25 mol', '0.5 mol of methane gives 1 mol of water = 18 g', '0.1 mol / 0.25 L = 0.4 M'],
    submissions: [null, null, UNGRADED],
  },
  {
    id: 'assignment-quadratics',
    batchId: 'batch-jee',
    authorId: 'teacher-farah',
    title: 'Quadratic Equations: Roots',
    instructions: 'Use the sum and product of the roots wherever you can.',
    dueDayOffset: -1,
    maxMarks: 10,
    questions: [
      'The roots of x² - 5x + 3 = 0 are p and q. Find p² + q².',
      'For which k does x² + kx + 9 = 0 have equal roots?',
    ],
    answers: ['(p + q)² - 2pq = 25 - 6 = 19', 'k² - 36 = 0, so k = ±6'],
    submissions: [null, ...buildGrades([9, 10, 10, 8, 7, 9, 6, 8, 10, 7, 9, 8, 5, 9, 8, 7, 10, 6, 8])],
  },
  {
    id: 'assignment-rotation',
    batchId: 'batch-jee',
    authorId: 'teacher-ravi',
    title: 'Rotational Motion, Sheet 2',
    instructions: 'Solve all four questions. Show the formula before you substitute, and take g = 9.8 m/s².',
    dueDayOffset: -2,
    maxMarks: 20,
    questions: [
      'A tangential force of 10 N acts on the rim of a 2 kg disc of radius 0.5 m on a fixed axle. Find its angular acceleration.',
      'Find its kinetic energy 3 s after it starts from rest.',
      'Find the acceleration of a solid sphere that rolls down a 30° incline.',
      'A skater spinning at 2 rad/s reduces her moment of inertia from 6 to 2 kg m². Find her new angular speed.',
    ],
    pageImages: ['rotationPage1.png', 'rotationPage2.png'],
    submissions: [
      UNGRADED,
      UNGRADED,
      ...buildGrades([20, 19]),
      UNGRADED_LATE,
      UNGRADED,
      null,
      ...buildGrades([18, 20, 17, 19, 18, 20, 19, 17, 18, 19]),
    ],
  },
  {
    id: 'assignment-bonding',
    batchId: 'batch-jee',
    authorId: 'teacher-sanjay',
    title: 'Chemical Bonding: Shapes',
    instructions: 'Give the hybridisation, the number of lone pairs and the shape of each molecule.',
    dueDayOffset: -5,
    maxMarks: 15,
    questions: ['Sulphur tetrafluoride', 'Xenon difluoride', 'Chlorine trifluoride'],
    answers: ['See-saw', 'Linear', 'T-shaped'],
    submissions: [
      {
        status: 'returned',
        feedback:
          'All three shapes are right, but the hybridisation and lone pairs are missing. Add them and send it again.',
      },
      ...buildGrades([9, 9, 8, 9, 7, 8, 9, 8, 7, 9, 8, 8, 9, 7, 8, 9, 8, 7, 9, 8, 8, 9]),
    ],
  },
  {
    id: 'assignment-energy',
    batchId: 'batch-jee',
    authorId: 'teacher-ravi',
    title: 'Work, Energy and Power',
    instructions: 'Use energy methods, not the equations of motion. Take g = 10 m/s².',
    dueDayOffset: -9,
    maxMarks: 20,
    questions: [
      'A ball falls 20 m from rest. Find its speed.',
      'A 200 N/m spring is compressed by 10 cm. Find its energy.',
      'A pump lifts 600 kg of water by 10 m each minute. Find its power.',
    ],
    answers: ['mgh = ½mv², so v = 20 m/s', '½ × 200 × 0.01 = 1 J', '600 × 10 × 10 / 60 = 1000'],
    submissions: [
      {
        status: 'graded',
        marks: 18,
        isLate: true,
        feedback: 'Clear working throughout. In question 3 the unit is missing: write 1000 W, or 1 kW.',
      },
      ...buildGrades([
        18, 19, 18, 16, 17, 15, 18, 14, 17, 16, 18, 15, 17, 19, 16, 14, 18, 17, 15, 16, 18, 17, 16, 15, 18,
      ]),
    ],
  },
  {
    id: 'assignment-genetics',
    batchId: 'batch-neet',
    authorId: 'teacher-leela',
    title: 'Mendelian Crosses',
    instructions: 'Draw a Punnett square for each cross.',
    dueDayOffset: 3,
    maxMarks: 10,
    questions: [
      'Give the phenotypic ratio of RrYy × RrYy.',
      'Which blood groups can the children of AB and O parents have?',
    ],
  },
  {
    id: 'assignment-optics',
    batchId: 'batch-neet',
    authorId: 'teacher-ravi',
    title: 'Ray Optics Numericals',
    instructions: 'Follow the Cartesian sign convention.',
    dueDayOffset: -1,
    maxMarks: 15,
    questions: [
      'An object is 30 cm from a convex lens of focal length 20 cm. Describe the image.',
      'Find the critical angle of glass (n = 1.5) in air.',
      'Find the focal length of +5 D and -3 D lenses in contact.',
    ],
    pageImages: ['opticsPage.png'],
    submissions: [
      UNGRADED,
      null,
      UNGRADED,
      UNGRADED_LATE,
      ...buildGrades([15, 14, 13, 15, 14, 15, 13, 14, 15, 14, 13]),
    ],
  },
  {
    id: 'assignment-electricity',
    batchId: 'batch-foundation',
    authorId: 'teacher-ravi',
    title: 'Electricity: Series and Parallel',
    instructions: 'Draw the circuit diagram for each question.',
    dueDayOffset: 4,
    maxMarks: 10,
    questions: [
      'Find the resistance of 3 ohm and 6 ohm in parallel.',
      'What current does the pair draw from a 12 V battery?',
    ],
  },
  {
    id: 'assignment-progressions',
    batchId: 'batch-foundation',
    authorId: 'teacher-farah',
    title: 'Arithmetic Progressions',
    instructions: 'Write down a and d before you use a formula.',
    dueDayOffset: -6,
    maxMarks: 10,
    questions: ['Find the 20th term of 3, 7, 11, ...', 'Find the sum of its first 20 terms.'],
    answers: ['3 + 19 × 4 = 79', '10 × (3 + 79) = 820'],
    submissions: [
      {
        status: 'graded',
        marks: 8.5,
        feedback: 'Both answers are right. State a and d first, because the board gives marks for that step.',
      },
      ...buildGrades([9, 8, 9, 7, 8, 9, 8, 7, 9, 8, 9]),
    ],
  },
];
