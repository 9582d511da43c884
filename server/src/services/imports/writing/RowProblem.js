/** Refuses one spreadsheet row. `cause` names the user's message, `imports:row.<cause>`. */
export class RowProblem extends Error {
  constructor(field, cause) {
    super(`field ${field} refuses the row: ${cause}`);
    this.problem = { field, cause };
  }
}
