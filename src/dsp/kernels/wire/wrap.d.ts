/** AssemblyScript's pointer cast. It exists only in the compiled build. */
declare function changetype<Target>(reference: unknown): Target;
