import { cutText } from '@aiteam/contract/text';
import type { Config } from '../../platform/config';
import type { PromptSection } from '../toolkit';

const CUT_MARK = '… (cut short)';

/** The characters of one tool's result that can reach the model. */
export const mostPerResult = (config: Config): number => Math.floor(config.MODEL_CONTEXT_CHARACTERS / 2);

/** The text, or as much of it as fits with a mark that says so. */
export const fit = (text: string, room: number, mark = CUT_MARK): string =>
  text.length <= room ? text : room > mark.length ? cutText(text, room - mark.length) + mark : '';

/** As many of the lines as fit in `room` characters, from the first on. */
export function linesWithin(room: number, lines: string[]): string[] {
  let left = room;
  return lines.filter((line) => (left -= line.length + 1) >= 0);
}

const render = ({ text }: PromptSection, room: number): string =>
  fit(typeof text === 'string' ? text : text(room), room);

/** Gives each section an equal share of `budget` characters, and what a short one leaves to the longer ones. */
export function fitSections(sections: PromptSection[], budget: number): string[] {
  const sized = sections.map((section) => ({ section, text: render(section, budget) }));
  let left = budget;
  [...sized]
    .sort((a, b) => a.text.length - b.text.length)
    .forEach((entry, index) => {
      const share = Math.floor(left / (sized.length - index));
      if (entry.text.length > share) entry.text = render(entry.section, share);
      left -= entry.text.length;
    });
  return sized.map(({ text }) => text);
}
