import { reveal } from '@aiteam/contract/reveal';

/** Much of what is printed comes from agents or the server, so none of it may carry a terminal's control codes. */
export const print = (text: string): void => console.log(reveal(text));

export const printError = (text: string): void => console.error(reveal(text));

export const printEvent = (text: string): void => print(`${new Date().toTimeString().slice(0, 8)}  ${text}`);
