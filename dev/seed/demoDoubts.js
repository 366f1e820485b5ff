// A message is `{ minutesAgo, text, image }`, where `image` names a file in assets/. A reply with a `teacherId` is
// that teacher's, and any other is the student's.

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;

export const DEMO_DOUBTS = [
  {
    id: 'doubt-rolling',
    studentId: 'student-ananya',
    subject: 'Physics',
    question: {
      minutesAgo: 100,
      text: 'Why does friction do no work when the sphere rolls down?',
      image: 'rollingSphere.png',
    },
    replies: [
      {
        teacherId: 'teacher-ravi',
        minutesAgo: 81,
        text: 'In pure rolling the contact point is at rest, so friction acts through zero distance. It only turns some of the motion into spin.',
      },
    ],
  },
  {
    id: 'doubt-limiting-reagent',
    studentId: 'student-ananya',
    subject: 'Chemistry',
    takenById: 'teacher-sanjay',
    question: {
      minutesAgo: 3 * HOUR_MIN,
      text: '28 g of N₂ reacts with 9 g of H₂. There is less hydrogen by mass, so why does the book call nitrogen the limiting reagent?',
    },
  },
  {
    id: 'doubt-integral',
    studentId: 'student-ananya',
    subject: 'Maths',
    isClosed: true,
    question: {
      minutesAgo: 3 * DAY_MIN,
      text: 'I get 0 for the area between y = sin x and the x-axis from 0 to 2π, but the answer is 4.',
    },
    replies: [
      {
        teacherId: 'teacher-farah',
        minutesAgo: 3 * DAY_MIN - 40,
        text: 'An integral counts the part below the axis as negative, so the two halves cancel. For area, split at π and add the sizes: 2 + 2 = 4.',
      },
      { minutesAgo: 2 * DAY_MIN, text: 'So should I always split wherever the curve crosses the axis?' },
      {
        teacherId: 'teacher-farah',
        minutesAgo: 2 * DAY_MIN - 25,
        text: 'Yes. That is the same as integrating |f(x)|. Sketch the curve first.',
      },
    ],
  },
  {
    id: 'doubt-bond-angle',
    studentId: 'student-ananya',
    subject: 'Chemistry',
    isClosed: true,
    question: { minutesAgo: 6 * DAY_MIN, text: 'NH₃ and H₂O are both sp³. Why is the bond angle smaller in water?' },
    replies: [
      {
        teacherId: 'teacher-sanjay',
        minutesAgo: 6 * DAY_MIN - 2 * HOUR_MIN,
        text: 'Lone pairs repel more than bond pairs. Ammonia has one and water has two, so 109.5° shrinks to 107° and then to 104.5°.',
      },
    ],
  },
  {
    id: 'doubt-friction-direction',
    studentId: 'student-kabir',
    subject: 'Physics',
    question: { minutesAgo: 22 * HOUR_MIN, text: 'Which way does friction act on a ball rolling down a slope?' },
    replies: [
      {
        teacherId: 'teacher-ravi',
        minutesAgo: 21 * HOUR_MIN,
        text: 'Up the slope. Both mg and N pass through the centre, so only friction can give the torque that makes it spin faster.',
        image: 'rollingForces.png',
      },
      { minutesAgo: 20 * HOUR_MIN, text: 'Then does it reverse when the ball is rolling up the slope?' },
    ],
  },
  {
    id: 'doubt-limit',
    studentId: 'student-venkata',
    subject: 'Maths',
    question: {
      minutesAgo: 31 * HOUR_MIN,
      text: 'As n grows, 1 + 1/n goes to 1, and 1 to any power is 1. Why is the limit of (1 + 1/n)ⁿ equal to e?',
    },
  },
  {
    id: 'doubt-lens',
    studentId: 'student-diya',
    subject: 'Physics',
    question: { minutesAgo: 5 * HOUR_MIN, text: 'Why (d)?', image: 'lensQuestion.png' },
  },
  {
    id: 'doubt-photorespiration',
    studentId: 'student-aarav',
    subject: 'Biology',
    takenById: 'teacher-leela',
    question: {
      minutesAgo: 27 * HOUR_MIN,
      text: 'C4 plants also have RuBisCO, so why do they show almost no photorespiration?',
    },
  },
  {
    id: 'doubt-pulmonary-artery',
    studentId: 'student-sana',
    subject: 'Biology',
    question: {
      minutesAgo: 9 * HOUR_MIN,
      text: 'Why is the pulmonary artery called an artery when its blood is deoxygenated?',
    },
    replies: [
      {
        teacherId: 'teacher-leela',
        minutesAgo: 8 * HOUR_MIN,
        text: 'The name depends on direction, not on oxygen. Every vessel that carries blood away from the heart is an artery.',
      },
    ],
  },
  {
    id: 'doubt-parallel-resistors',
    studentId: 'student-vihaan',
    subject: 'Physics',
    question: {
      minutesAgo: 26 * HOUR_MIN,
      text: 'How can adding a resistor in parallel make the total resistance smaller?',
    },
    replies: [
      {
        teacherId: 'teacher-ravi',
        minutesAgo: 25 * HOUR_MIN,
        text: 'It gives the current one more path. Across 6 V, one 6 Ω resistor draws 1 A and two draw 2 A, so R = V/I falls to 3 Ω.',
      },
    ],
  },
  {
    id: 'doubt-discriminant',
    studentId: 'student-myra',
    subject: 'Maths',
    question: {
      minutesAgo: 35,
      text: 'For x² + 4x + 5 = 0 the discriminant is −4. What should I write as the answer in the board exam?',
    },
  },
];
