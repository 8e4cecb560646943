import { CalculatorScreen } from '../../screens/math/calculator/CalculatorScreen';
import { FormulaScreen } from '../../screens/math/formulas/FormulaScreen';
import { FormulasScreen } from '../../screens/math/formulas/FormulasScreen';
import { GraphScreen } from '../../screens/math/graph/GraphScreen';
import { MathScreen } from '../../screens/math/MathScreen';
import { ProgramScreen } from '../../screens/math/programs/ProgramScreen';
import { ProgramsScreen } from '../../screens/math/programs/ProgramsScreen';
import { RunScreen } from '../../screens/math/programs/RunScreen';
import { SolverScreen } from '../../screens/math/solver/SolverScreen';

export const mathScreens = {
  Math: MathScreen,
  Solver: SolverScreen,
  Formulas: FormulasScreen,
  Formula: FormulaScreen,
  Calculator: CalculatorScreen,
  Graph: GraphScreen,
  Programs: ProgramsScreen,
  Program: ProgramScreen,
  ProgramRun: RunScreen,
};
