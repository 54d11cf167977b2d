-- The index gains the n-grams around spaces. Search reads a conversation directly until it is indexed again.
UPDATE conversations SET is_indexed = false WHERE is_indexed;
