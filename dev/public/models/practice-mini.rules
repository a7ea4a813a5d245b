# Wrenkeep's smaller practice model: a stand-in with two rules and no other language.
# A rule is a pattern, an arrow and its replacement. \U puts the match in capitals.

[proofread]
(?<=^|[.!?] )\p{L} -> \U
(?<=[\p{sc=Latin}\d])$ -> .
