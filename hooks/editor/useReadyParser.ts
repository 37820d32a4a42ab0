import { useEffect } from 'react';
import { readLine } from '../../services/editor/ingredientParts';

const USUAL_LINES = ['2 leeks', '1 tbsp oil, warm', '100 g rice, rinsed'];
const APART_MS = 300;

/** The parser compiles its patterns as it reads its first lines. This has it do so before the cook types one. */
export function useReadyParser() {
  useEffect(() => {
    const timers = USUAL_LINES.map((line, at) =>
      setTimeout(() => readLine(line), (at + 1) * APART_MS),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, []);
}
