import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { RuleError } from '../../domain/errors.js';

const askAtTerminal = async (questions, { hidden = false } = {}) => {
  const output = hidden ? new Writable({ write: (_chunk, _type, done) => done() }) : process.stderr;
  const terminal = createInterface({ input: process.stdin, output, terminal: true });
  const lines = terminal[Symbol.asyncIterator]();
  const answers = [];
  try {
    for (const question of questions) {
      terminal.setPrompt(question);
      terminal.prompt();
      if (hidden) process.stderr.write(question);
      const { value, done } = await lines.next();
      if (hidden || done) process.stderr.write('\n');
      if (done) throw new RuleError('invalid', 'Cancelled. Nothing was changed.');
      answers.push(value);
    }
    return answers;
  } finally {
    terminal.close();
  }
};

/** A new password: typed twice and unseen at a terminal, or else standard input's first line. */
export const askNewPassword = async () => {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const [password, again] = await askAtTerminal(['New password: ', 'Again: '], { hidden: true });
  if (password !== again) throw new RuleError('invalid', 'The two passwords differ.');
  return password;
};

/** Whether a person at the terminal agrees. With nobody to ask, the answer is no. */
export const askToConfirm = async question => {
  if (!process.stdin.isTTY) return false;
  const [answer] = await askAtTerminal([`${question} Type yes to go on: `]);
  return answer.trim().toLowerCase() === 'yes';
};
