import loadHighs from 'highs';

// Presolve takes longer than it saves on models of this size.
const SOLVER_OPTIONS = { output_flag: false, presolve: 'off', mip_rel_gap: 0, time_limit: 10 };

let highsPromise;

/**
 * Creates a minimisation problem. `addVariable` returns the variable's index, a constraint's
 * `terms` are `[coefficient, variableIndex]` pairs, and `solveProgramme` resolves to the optimal
 * value at each index.
 */
export function createLinearProgramme() {
  const variables = [];
  const constraints = [];

  function addVariable({ cost = 0, lower = 0, upper = Infinity, isInteger = false }) {
    return variables.push({ cost, lower, upper, isInteger }) - 1;
  }

  function addConstraint({ lower = -Infinity, upper = Infinity }, ...terms) {
    constraints.push({ lower, upper, terms });
  }

  function populateModel(model, { variableType }) {
    variables.forEach(({ cost, lower, upper, isInteger }, index) => {
      model.addCol(cost, lower, upper, { indices: [], values: [] });
      if (isInteger) {
        model.changeColIntegrality(index, variableType.integer);
      }
    });
    for (const { lower, upper, terms } of constraints) {
      model.addRow(lower, upper, {
        indices: terms.map(([, variableIndex]) => variableIndex),
        values: terms.map(([coefficient]) => coefficient),
      });
    }
  }

  async function solveProgramme() {
    highsPromise ??= loadHighs();
    const highs = await highsPromise;
    const model = highs.createModel();
    try {
      model.options.set(SOLVER_OPTIONS);
      populateModel(model, highs.constants);
      const { modelStatus } = model.run();
      if (modelStatus !== highs.constants.modelStatus.optimal) {
        throw new Error(`HiGHS found no optimum: modelStatus is ${modelStatus}`);
      }
      return model.getSolution().colValue;
    } finally {
      model.dispose();
    }
  }

  return { addVariable, addConstraint, solveProgramme };
}
