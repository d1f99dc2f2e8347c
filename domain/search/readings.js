import { MAX_WORDS, joiningSteps, readChunk } from './steps.js';

// A reading is a way through all the typed words: its steps' `terms`, and the sum of their penalties.

const MAX_QUERY_LENGTH = 200;
const MAX_READINGS = 16;

const walk = (wordCount, steps) => {
  const reaching = [[{ terms: [], penalty: 0, isFarFetched: false }]];
  const likeliest = at =>
    (reaching[at] ?? []).sort((a, b) => a.penalty - b.penalty).slice(0, MAX_READINGS);
  steps
    .sort((a, b) => a.from - b.from)
    .forEach(step =>
      likeliest(step.from).forEach(start =>
        (reaching[step.to] ??= []).push({
          terms: start.terms.concat(step.terms),
          penalty: start.penalty + step.penalty,
          isFarFetched: start.isFarFetched || step.isFarFetched,
        })
      )
    );
  return wordCount > 0 ? likeliest(wordCount) : [];
};

/** The steps of all chunks, with their places counted from the query's start. */
const stepsAcross = (chunks, isFarFetched) => {
  let end = 0;
  return chunks.flatMap(chunk => {
    const start = end;
    end += chunk.words.length;
    return (isFarFetched ? chunk.farFetched() : chunk.likely).map(
      ({ from, to, terms, penalty }) => ({
        from: start + from,
        to: start + to,
        terms,
        penalty,
        isFarFetched,
      })
    );
  });
};

/** Reads queries against a vocabulary. Call `forget()` whenever that, or its names, change. */
export const createQueryReader = (vocabulary, ofPeople) => {
  let earlier = null;

  // A keystroke changes the last chunk, so the others were read for the query before.
  const chunksOf = query => {
    const texts = query.slice(0, MAX_QUERY_LENGTH).match(/[^ ]+/g) ?? [];
    const chunks = [];
    for (let at = 0, wordCount = 0; at < texts.length && wordCount < MAX_WORDS; at += 1) {
      const known = at < texts.length - 1 && earlier?.texts[at] === texts[at] && earlier.chunks[at];
      chunks.push(known || readChunk(texts[at], vocabulary, ofPeople));
      wordCount += chunks[at].words.length;
    }
    earlier = { texts, chunks };
    return chunks;
  };

  return {
    /** The `likely` readings of typed text, and `farFetched()`, those to try if they find nothing. */
    read(query) {
      const chunks = chunksOf(query);
      const words = chunks.flatMap(chunk => chunk.words);
      const [likely, joins] = [stepsAcross(chunks, false), joiningSteps(words, vocabulary)];
      // Far-fetched steps match all that the likely ones of their kind do, so they take their place.
      const asTyped = likely.filter(step => step.penalty === 0);
      return {
        likely: walk(words.length, likely.concat(joins)),
        farFetched: () =>
          walk(words.length, asTyped.concat(joins, stepsAcross(chunks, true))).filter(
            each => each.isFarFetched
          ),
      };
    },
    forget() {
      earlier = null;
    },
  };
};
