// The people and batches of the demo institute. All names and numbers are invented.

const JEE_STUDENT_NAMES = [
  'Ananya Rao',
  'Kabir Shah',
  'Meera Nair',
  'Zoya Ansari',
  'Dev Patel',
  'Ishita Roy',
  'Arjun Tiwari',
  'Simran Gill',
  'Rohan Deshmukh',
  'Tanvi Kulkarni',
  'Aditya Verma',
  'Nikhil Reddy',
  'Pooja Menon',
  'Harsh Agarwal',
  'Sneha Pillai',
  'Yash Chauhan',
  'Riya Sen',
  'Farhan Qureshi',
  'Kavya Hegde',
  'Manav Bhatia',
  "Neil D'Souza",
  'Tara Bose',
  'Pranav Joshi',
  'Gauri Pawar',
  'Sahil Mirza',
  'Venkata Sai Lakshmi Narasimha Subrahmanyam Chakravarthi Raju',
];
const NEET_STUDENT_NAMES = [
  'Diya Kapoor',
  'Aarav Malhotra',
  'Sana Sheikh',
  'Ritvik Das',
  'Nandini Iyengar',
  'Imran Saifi',
  'Bhavna Solanki',
  'Karthik Subramanian',
  'Lavanya Naidu',
  'Mohit Yadav',
  'Jasleen Kaur',
  'Omkar Shinde',
  'Priya Thomas',
  'Rahul Mahato',
  'Shreya Ghosh',
  'Tejas Gowda',
  'Uma Krishnan',
  'Varun Saxena',
  'Aisha Siddiqui',
  'Chirag Mehta',
];
const FOUNDATION_STUDENT_NAMES = [
  'Vihaan Rao',
  'Myra Chopra',
  'Advik Jain',
  'Kiara Fernandes',
  'Reyansh Gupta',
  'Anika Bora',
  'Dhruv Rathore',
  'Inaya Hussain',
  'Laksh Pandey',
  'Navya Shetty',
  'Parth Trivedi',
  'Saanvi Mishra',
  'Om Prakash',
  'अनन्या शर्मा',
];

function buildPerson(role, name, phoneSuffix, id = `${role}-${name.split(' ')[0].toLowerCase()}`) {
  return { id, role, name, phone: `+9190000${String(phoneSuffix).padStart(5, '0')}` };
}

function buildStudents(names, firstPhoneSuffix) {
  return names.map((name, nameIndex) => {
    const phoneSuffix = firstPhoneSuffix + nameIndex;
    return buildPerson('student', name, phoneSuffix, /^\w/.test(name) ? undefined : `student-${phoneSuffix}`);
  });
}

export const ADMIN = buildPerson('admin', 'Nisha Varma', 901);

export const TEACHERS = [
  { ...buildPerson('teacher', 'Ravi Iyer', 801), subject: 'Physics' },
  { ...buildPerson('teacher', 'Farah Khan', 802), subject: 'Maths' },
  { ...buildPerson('teacher', 'Sanjay Banerjee', 803), subject: 'Chemistry' },
  { ...buildPerson('teacher', 'Leela Mathew', 804), subject: 'Biology' },
];

export const PARENTS = [
  { ...buildPerson('parent', 'Lakshmi Rao', 701), wardIds: ['student-ananya', 'student-vihaan'] },
  { ...buildPerson('parent', 'Anil Nair', 702), wardIds: ['student-meera'] },
  { ...buildPerson('parent', 'Rekha Shah', 703), wardIds: ['student-kabir'] },
  { ...buildPerson('parent', 'Sunil Kapoor', 704), wardIds: ['student-diya'] },
  { ...buildPerson('parent', 'Hema Patel', 705), wardIds: [] },
];

/** A student who has signed up and has no enrolment. */
const NEW_STUDENT = buildPerson('student', 'Neha Bansal', 601);

export const COURSES = [
  {
    id: 'course-jee',
    title: 'JEE Main and Advanced',
    description:
      'Physics, Chemistry and Maths for the engineering entrance, with a ranked test every week and doubts answered within a day.',
  },
  {
    id: 'course-neet',
    title: 'NEET UG',
    description:
      'Biology, Physics and Chemistry for the medical entrance, taught line by line from NCERT, with regular ranked tests.',
  },
  {
    id: 'course-foundation',
    title: 'Foundation',
    description: 'Science and Maths for the Class 10 board exam, with a first taste of entrance-level problems.',
  },
];

export const BATCHES = [
  {
    id: 'batch-jee',
    courseId: 'course-jee',
    name: 'JEE Evening',
    feeAmount: 1_500_000,
    startDayOffset: -175,
    teacherIds: ['teacher-ravi', 'teacher-farah', 'teacher-sanjay'],
    students: buildStudents(JEE_STUDENT_NAMES, 1),
  },
  {
    id: 'batch-neet',
    courseId: 'course-neet',
    name: 'NEET Morning',
    feeAmount: 1_800_000,
    startDayOffset: -130,
    teacherIds: ['teacher-leela', 'teacher-ravi', 'teacher-sanjay'],
    students: buildStudents(NEET_STUDENT_NAMES, 31),
  },
  {
    id: 'batch-foundation',
    courseId: 'course-foundation',
    name: 'Class 10 Weekend',
    feeAmount: 500_000,
    startDayOffset: -70,
    teacherIds: ['teacher-farah', 'teacher-ravi'],
    students: buildStudents(FOUNDATION_STUDENT_NAMES, 61),
  },
];

export const PEOPLE = [ADMIN, ...TEACHERS, ...PARENTS, NEW_STUDENT, ...BATCHES.flatMap(({ students }) => students)];

export function getPerson(personId) {
  const person = PEOPLE.find(({ id }) => id === personId);
  if (!person) {
    throw new Error(`personId (${personId}) is not in the demo institute`);
  }
  return person;
}
