// These questions have no formulas, because the paper-mode test prints them in a PDF.
import { buildChoiceQuestion, buildNumericQuestion } from './builders.js';

export const FOUNDATION_PHYSICS_QUESTIONS = [
  buildChoiceQuestion(
    'Electricity',
    'Which is the SI unit of electric charge?',
    ['Volt', 'Coulomb', 'Ampere', 'Ohm'],
    'B',
    'One coulomb is the charge that a current of 1 A carries in 1 s.',
  ),
  buildChoiceQuestion(
    'Light',
    'Which lens corrects short sight?',
    ['Concave', 'Convex', 'Cylindrical', 'Plane'],
    'A',
    'A concave lens spreads the rays, so the image moves back on to the retina.',
  ),
  buildNumericQuestion(
    'Electricity',
    'A 220 V bulb draws 0.5 A. Find its power in watts.',
    '110',
    'P = VI = 220 × 0.5 = 110 W.',
  ),
  buildChoiceQuestion(
    'Light',
    'Which colour does a glass prism bend the most?',
    ['Red', 'Yellow', 'Green', 'Violet'],
    'D',
    'Glass has its highest refractive index for violet light.',
  ),
  buildNumericQuestion(
    'Electricity',
    'Resistors of 6 ohms and 3 ohms are in parallel. Find their combined resistance in ohms.',
    '2',
    '1/R = 1/6 + 1/3 = 1/2.',
  ),
  buildChoiceQuestion(
    'Light',
    'Where must an object be for a concave mirror to form a real image of the same size?',
    ['At the focus', 'At infinity', 'At the centre of curvature', 'Between the pole and the focus'],
    'C',
    'An object at the centre of curvature forms an inverted image at the same place.',
  ),
  buildChoiceQuestion(
    'Electricity',
    'The current in a heater is doubled. The heat produced each second becomes',
    ['four times as much', 'twice as much', 'half as much', 'no different'],
    'A',
    'The heat is proportional to the square of the current.',
  ),
  buildNumericQuestion(
    'Light',
    'A convex lens has a focal length of 25 cm. Find its power in dioptres.',
    '4',
    'P = 1/f = 1/0.25 = 4 D.',
  ),
  buildChoiceQuestion(
    'Light',
    'Why do stars twinkle?',
    ['Dispersion', 'Atmospheric refraction', 'Reflection from clouds', 'Absorption'],
    'B',
    'Moving layers of air keep changing the path of the starlight.',
  ),
];

export const FOUNDATION_MATHS_QUESTIONS = [
  buildChoiceQuestion(
    'Quadratic equations',
    'What is the sum of the roots of x² - 7x + 12 = 0?',
    ['-7', '12', '7', '1'],
    'C',
    'The roots are 3 and 4.',
  ),
  buildNumericQuestion('Progressions', 'Find the 10th term of 6, 10, 14, ...', '42', 'a + 9d = 6 + 36 = 42.'),
  buildChoiceQuestion(
    'Trigonometry',
    'A is acute and sin A = 3/5. What is tan A?',
    ['3/4', '4/5', '4/3', '5/3'],
    'A',
    'The third side of the triangle is 4, so tan A = 3/4.',
  ),
  buildChoiceQuestion(
    'Real numbers',
    'What is the HCF of 84 and 126?',
    ['14', '42', '21', '6'],
    'B',
    '84 = 2 × 42 and 126 = 3 × 42.',
  ),
  buildNumericQuestion(
    'Quadratic equations',
    'For which value of k does x² - 6x + k = 0 have equal roots?',
    '9',
    'The discriminant 36 - 4k must be zero.',
  ),
  buildChoiceQuestion(
    'Progressions',
    'What is the sum of the first 20 odd numbers?',
    ['200', '380', '420', '400'],
    'D',
    'The first n odd numbers add up to n².',
  ),
  buildChoiceQuestion(
    'Trigonometry',
    'A pole is as tall as its shadow is long. What is the elevation of the sun?',
    ['30°', '45°', '60°', '90°'],
    'B',
    'The tangent of the angle is 1.',
  ),
  buildChoiceQuestion(
    'Real numbers',
    'Two numbers have HCF 6 and product 1080. What is their LCM?',
    ['180', '90', '360', '1080'],
    'A',
    'HCF × LCM equals the product, so the LCM is 1080 / 6.',
  ),
  buildNumericQuestion(
    'Progressions',
    'How many two-digit numbers are divisible by 7?',
    '13',
    'They run from 2 × 7 to 14 × 7.',
  ),
];
