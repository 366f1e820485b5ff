import { buildChoiceQuestion, buildNumericQuestion } from './builders.js';

export const BIOLOGY_QUESTIONS = [
  buildChoiceQuestion(
    'Cell division',
    'In which stage of prophase I does crossing over take place?',
    ['Leptotene', 'Zygotene', 'Pachytene', 'Diakinesis'],
    'C',
    'Recombination nodules appear in pachytene, after the homologues pair in zygotene.',
  ),
  buildChoiceQuestion(
    'Genetics',
    'A woman who carries haemophilia has a son with an unaffected man. What is the chance that the son is affected?',
    ['0%', '50%', '25%', '100%'],
    'B',
    'A son gets his only X chromosome from his mother, and one of her two carries the allele.',
  ),
  buildChoiceQuestion(
    'Photosynthesis',
    'What is the primary acceptor of $\\ce{CO2}$ in $\\mathrm{C_4}$ plants?',
    ['PEP', 'RuBP', 'Oxaloacetate', 'PGA'],
    'A',
    'PEP carboxylase fixes carbon in the mesophyll cells and forms oxaloacetate.',
  ),
  buildChoiceQuestion(
    'Human physiology',
    'Which part of the nephron reabsorbs nearly all the glucose?',
    ['Collecting duct', 'Loop of Henle', 'Distal tubule', 'Proximal tubule'],
    'D',
    'The brush border of the proximal tubule reabsorbs glucose and amino acids.',
  ),
  buildNumericQuestion(
    'Genetics',
    'In a double-stranded DNA, 18% of the bases are cytosine. What percentage is adenine?',
    '32',
    'G and C together make 36%, so A and T share the other 64% equally.',
  ),
  buildChoiceQuestion(
    'Cell division',
    'A cell has DNA content 2C in $\\mathrm{G_1}$. What is its DNA content in $\\mathrm{G_2}$?',
    ['C', '2C', '4C', '8C'],
    'C',
    'DNA doubles in the S phase, although the chromosome number does not.',
  ),
  buildChoiceQuestion(
    'Photosynthesis',
    'Which are products of the light reaction?',
    ['ATP', 'NADPH', 'Glucose', '$\\ce{O2}$'],
    'ABD',
    'Sugar is made later, in the Calvin cycle, using the ATP and NADPH.',
  ),
  buildChoiceQuestion(
    'Human physiology',
    'What does the QRS complex of an ECG represent?',
    [
      'Atrial depolarisation',
      'Ventricular depolarisation',
      'Ventricular repolarisation',
      'Closing of the semilunar valves',
    ],
    'B',
    'It marks the depolarisation that starts the contraction of the ventricles.',
  ),
  buildChoiceQuestion(
    'Genetics',
    'How many kinds of gamete can a plant of genotype AaBbCC form, if the genes are unlinked?',
    ['4', '2', '6', '8'],
    'A',
    'Two heterozygous loci give $2^2 = 4$ kinds.',
  ),
  buildNumericQuestion(
    'Photosynthesis',
    'How many ATP molecules does the Calvin cycle of a $\\mathrm{C_3}$ plant use to make one glucose molecule?',
    '18',
    'Each of the six turns uses three ATP.',
  ),
  buildChoiceQuestion(
    'Human physiology',
    'A surge in which hormone triggers ovulation?',
    ['Progesterone', 'Prolactin', 'Oxytocin', 'LH'],
    'D',
    'The mid-cycle LH surge ruptures the Graafian follicle.',
  ),
];
