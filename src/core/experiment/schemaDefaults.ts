import { z } from 'zod';

type Defaulted<Schema extends z.ZodType, Default> = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<Schema>>,
  z.ZodTransform<NonNullable<z.output<Schema>> | Default, z.output<Schema> | null | undefined>
>;

/** An optional field: absent or `null` means `defaultValue`. */
export function withDefault<Schema extends z.ZodType>(
  schema: Schema,
  defaultValue: z.output<Schema>,
): Defaulted<Schema, z.output<Schema>> {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

/** An optional field without a default value: absent means `null`. */
export function orNull<Schema extends z.ZodType>(schema: Schema): Defaulted<Schema, null> {
  return schema.nullish().transform((value) => value ?? null);
}

export const idSchema = z.string().min(1).max(80);

/** A buffer id, or a number written as a string. */
export const operandSchema = z.union([z.string().max(80), z.number().transform(String)]);

export const shortTextSchema = withDefault(z.string().max(200), '');
export const longTextSchema = withDefault(z.string().max(4000), '');
