import { OperationNodeTransformer, ValueNode } from "kysely";

// SQLite plans a query anew on each run if a limit, or a partial index's column, is a parameter.
class ConstantsInText extends OperationNodeTransformer {
  transformValue(node) {
    return typeof node.value === "symbol"
      ? node
      : ValueNode.createImmediate(node.value);
  }
}

const inlineConstants = {
  transformQuery: ({ node }) => new ConstantsInText().transformNode(node),
};

/**
 * For a query that crowds make at once, since building a query costs more than
 * running it. `build(db, ...values)` gets placeholders, so it may only put them in the query.
 * Gives a function of the same arguments, which gives the rows.
 */
export function compileOnce(build) {
  const placeholders = Array.from({ length: build.length - 1 }, () => Symbol());
  const compiledByDb = new WeakMap();

  return async function readRows(db, ...values) {
    // All of a database's transactions share it.
    const { adapter } = db.getExecutor();
    if (!compiledByDb.has(adapter)) {
      const query = build(db, ...placeholders).withPlugin(inlineConstants);
      compiledByDb.set(adapter, query.compile());
    }
    const compiled = compiledByDb.get(adapter);
    const parameters = compiled.parameters.map((parameter) =>
      typeof parameter === "symbol"
        ? values[placeholders.indexOf(parameter)]
        : parameter,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
