import { GAP } from '../model/gaps';
import type { Question } from '../model/question';
import type { Picture } from './fit-picture';
import { type Transcript, transcriptOf } from './transcript';

const INSTRUCTIONS = `You transcribe a photo of a handwritten or printed recipe.
- Copy the words exactly, in the language they are written in. Never translate, reword or complete them.
- Copy each number, fraction and unit as it stands. Convert nothing.
- Read columns one after the other. Join a line that runs on. Leave out what is crossed out.
- Write ${GAP} for a word or number that you cannot read. Never guess.
- Add nothing: if the note has no steps or no ingredient list, leave that list empty.
- If the photo shows no written recipe (a dish, a person, other text) or is too blurred to read, answer {"none":true}.`;

export const scanQuestion = (picture?: Picture): Question<Transcript> => ({
  task: 'scan',
  instructions: INSTRUCTIONS,
  data: { source: 'the photo' },
  ...picture,
  ...transcriptOf('scan'),
  answerTokens: 500,
  temperature: 0,
});
