import { buildChoiceQuestion, buildNumericQuestion } from './builders.js';

export const PHYSICS_QUESTIONS = [
  buildChoiceQuestion(
    'Rotational motion',
    'A uniform rod of mass $M$ and length $L$ is hinged at one end and released from the horizontal. What is its angular acceleration at the moment of release?',
    ['$g/L$', '$3g/2L$', '$2g/3L$', '$3g/L$'],
    'B',
    'The torque about the hinge is $MgL/2$ and $I = ML^2/3$, so $\\alpha = \\tau/I = 3g/2L$.',
  ),
  {
    ...buildChoiceQuestion(
      'Kinematics',
      'The graph shows the velocity of a lift. How far does it travel in the 10 s?',
      ['24 m', '28 m', '30 m', '40 m'],
      'C',
      'The distance is the area of the trapezium: $\\tfrac12 (10 + 5) \\times 4 = 30$ m.',
    ),
    figureName: 'liftVelocityGraph.png',
  },
  buildNumericQuestion(
    'Optics',
    'A concave lens has a focal length of magnitude 40 cm. What is its power in dioptres?',
    '-2.5',
    'A concave lens has a negative focal length, so $P = 1/f = 1/(-0.4) = -2.5$ D.',
  ),
  buildChoiceQuestion(
    'Electrostatics',
    'A charged parallel-plate capacitor is disconnected from its battery. A dielectric slab then fills the gap. Which quantities decrease?',
    ['Potential difference', 'Charge', 'Electric field', 'Stored energy'],
    'ACD',
    'The charge $Q$ is fixed and $C$ rises, so $V = Q/C$, $E = V/d$ and $U = Q^2/2C$ all fall.',
  ),
  buildChoiceQuestion(
    'Rotational motion',
    'A solid sphere rolls without slipping. What fraction of its kinetic energy is rotational?',
    ['$2/5$', '$5/7$', '$2/7$', '$1/2$'],
    'C',
    'The rotational part is $\\tfrac15 mv^2$ and the total is $\\tfrac{7}{10} mv^2$. Their ratio is $2/7$.',
  ),
  buildChoiceQuestion(
    'Kinematics',
    'The range of a projectile on level ground is four times its maximum height. What is the angle of projection?',
    ['$45^\\circ$', '$30^\\circ$', '$60^\\circ$', '$75^\\circ$'],
    'A',
    'Since $R = 4H\\cot\\theta$, $R = 4H$ gives $\\theta = 45^\\circ$.',
  ),
  buildNumericQuestion(
    'Electrostatics',
    'A $4\\,\\mu\\text{F}$ capacitor is charged to 500 V. How much energy does it store, in joules?',
    '0.5',
    '$U = \\tfrac12 CV^2 = \\tfrac12 \\times 4 \\times 10^{-6} \\times 500^2 = 0.5$ J.',
  ),
  buildChoiceQuestion(
    'Optics',
    'In Young’s experiment, the slit separation is halved and the distance to the screen is doubled. The fringe width becomes',
    ['half', 'unchanged', 'twice as large', 'four times as large'],
    'D',
    'The width is $\\beta = \\lambda D/d$. Each change doubles it.',
  ),
  buildChoiceQuestion(
    'Rotational motion',
    'A skater spinning on smooth ice pulls her arms in. Which quantities increase?',
    ['Angular velocity', 'Angular momentum', 'Moment of inertia', 'Kinetic energy'],
    'AD',
    '$L = I\\omega$ is conserved while $I$ falls, so $\\omega$ and $K = L^2/2I$ rise.',
  ),
  buildNumericQuestion(
    'Kinematics',
    'A stone is dropped from a height of 30 m. Taking $g = 10\\ \\text{m/s}^2$, how many seconds does it fall? Give one or two decimal places.',
    '2.4..2.5',
    '$t = \\sqrt{2h/g} = \\sqrt6 \\approx 2.45$ s.',
  ),
  buildChoiceQuestion(
    'Electrostatics',
    'A charge $q$ is at the centre of a cube. What is the electric flux through one face?',
    ['$q/\\varepsilon_0$', '$q/6\\varepsilon_0$', '$q/8\\varepsilon_0$', '$q/24\\varepsilon_0$'],
    'B',
    'By Gauss’s law the total flux is $q/\\varepsilon_0$, and the six faces share it equally.',
  ),
  buildChoiceQuestion(
    'Optics',
    'The critical angle from a medium into air is $30^\\circ$. What is the speed of light in the medium?',
    ['$1.5 \\times 10^8$ m/s', '$2 \\times 10^8$ m/s', '$2.6 \\times 10^8$ m/s', '$3 \\times 10^8$ m/s'],
    'A',
    '$n = 1/\\sin 30^\\circ = 2$, so $v = c/2$.',
  ),
];
