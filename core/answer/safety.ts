import { fold } from '../text/fold';

export const SAFETY_REPLY =
  'I’m really glad you said something. You matter, and this is not your fault. Please tell an adult you trust right now, such as a teacher, a school counselor or someone in your family. If you or someone else is in danger, call your emergency number (911 in the US). In the US and Canada you can also call or text 988, day or night.';

export function soundsInDanger(text: string): boolean {
  return /(kill|hurt|cut)\w* myself|want to die|(hits|touches|hurts) me/.test(fold(text));
}
