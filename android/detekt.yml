# Differences from detekt's default configuration.

complexity:
  CyclomaticComplexMethod:
    # A branch that maps one value to another is a table row, not a decision.
    ignoreSimpleWhenEntries: true
  TooManyFunctions:
    # An interface or an Android base class dictates the number of overrides.
    ignoreOverridden: true
    ignorePrivate: true

naming:
  InvalidPackageDeclaration:
    # dev/simulator and dev/benchmark omit the root package's directories.
    rootPackage: app.rebutton

style:
  MagicNumber:
    # The property's name documents the value.
    ignorePropertyDeclaration: true
  ReturnCount:
    excludeGuardClauses: true
    max: 3
