/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { CalculatorScreen } from '../../screens/math/calculator/CalculatorScreen';
import type { FormulaScreen } from '../../screens/math/formulas/FormulaScreen';
import type { FormulasScreen } from '../../screens/math/formulas/FormulasScreen';
import type { GraphScreen } from '../../screens/math/graph/GraphScreen';
import type { MathScreen } from '../../screens/math/MathScreen';
import type { ProgramScreen } from '../../screens/math/programs/ProgramScreen';
import type { ProgramsScreen } from '../../screens/math/programs/ProgramsScreen';
import type { RunScreen } from '../../screens/math/programs/RunScreen';
import type { SolverScreen } from '../../screens/math/solver/SolverScreen';

export const mathScreens = {
  Math: (): typeof MathScreen => require('../../screens/math/MathScreen').MathScreen,
  Solver: (): typeof SolverScreen => require('../../screens/math/solver/SolverScreen').SolverScreen,
  Formulas: (): typeof FormulasScreen =>
    require('../../screens/math/formulas/FormulasScreen').FormulasScreen,
  Formula: (): typeof FormulaScreen =>
    require('../../screens/math/formulas/FormulaScreen').FormulaScreen,
  Calculator: (): typeof CalculatorScreen =>
    require('../../screens/math/calculator/CalculatorScreen').CalculatorScreen,
  Graph: (): typeof GraphScreen => require('../../screens/math/graph/GraphScreen').GraphScreen,
  Programs: (): typeof ProgramsScreen =>
    require('../../screens/math/programs/ProgramsScreen').ProgramsScreen,
  Program: (): typeof ProgramScreen =>
    require('../../screens/math/programs/ProgramScreen').ProgramScreen,
  ProgramRun: (): typeof RunScreen => require('../../screens/math/programs/RunScreen').RunScreen,
};
