import { InvalidArgumentError } from 'commander';
import { isIntegerInRange } from '@komora/domain/limits';

export function createIntegerParser(min, max) {
  return text => {
    const value = text.trim() === '' ? NaN : Number(text);
    if (!isIntegerInRange(value, { min, max })) {
      throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`);
    }
    return value;
  };
}

export function createChoiceParser(choices) {
  return text => {
    const choice = choices.find(candidate => String(candidate) === text.trim().toLowerCase());
    if (choice === undefined) {
      throw new InvalidArgumentError(`Expected one of ${choices.join(', ')}.`);
    }
    return choice;
  };
}
