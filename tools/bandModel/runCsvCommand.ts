import { parseArgs } from 'node:util';
import { z } from 'zod';

export const positiveIntegerSchema = z.coerce.number().int().positive();

/** Runs a command whose arguments are one CSV path and `--name value` options. A failure sets exit code 1. */
export async function runCsvCommand<Shape extends z.ZodRawShape>(
  usage: string,
  optionSchemas: Shape,
  main: (csvPath: string, options: z.infer<z.ZodObject<Shape>>) => Promise<void>,
): Promise<void> {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: Object.fromEntries(Object.keys(optionSchemas).map((name) => [name, { type: 'string' }])),
    });
    if (positionals.length !== 1) throw new Error(`Usage: ${usage}`);
    await main(positionals[0]!, z.object(optionSchemas).parse(values));
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
    process.exitCode = 1;
  }
}
