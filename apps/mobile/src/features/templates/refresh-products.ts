import { indexById, toQuestionProduct, type Product, type Question } from '@field-visit/domain';

/** Replaces each question's copies with the catalog's current names, codes and barcodes. */
export function refreshProducts(questions: Question[], catalog: readonly Product[]): Question[] {
  const productsById = indexById(catalog);
  return questions.map((question) => ({
    ...question,
    products:
      question.products?.map((copy) => toQuestionProduct(productsById.get(copy.id) ?? copy)) ??
      null,
  }));
}
