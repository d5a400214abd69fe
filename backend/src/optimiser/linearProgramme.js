import loadHighs from 'highs';

const SOLVER_OPTIONS = {
  output_flag: false,
  // Presolve takes longer than it saves on models of this size.
  presolve: 'off',
  // Penalties can dominate the objective, so a relative gap would hide the whole saving.
  mip_rel_gap: 0,
  mip_abs_gap: 0.01,
  // In seconds. The solver blocks the worker's event loop.
  time_limit: 2,
};

let highsPromise;

/**
 * Creates a minimisation problem. `addVariable` returns the variable's index, a constraint's
 * `terms` are `[coefficient, variableIndex]` pairs, and `solveProgramme` resolves to the optimal
 * value at each index, or to the best values found within the time limit.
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
      if (model.info.get('primal_solution_status') !== highs.constants.solutionStatus.feasible) {
        throw new Error(`HiGHS found no solution: modelStatus is ${modelStatus}`);
      }
      return model.getSolution().colValue;
    } finally {
      model.dispose();
    }
  }

  return { addVariable, addConstraint, solveProgramme };
}
