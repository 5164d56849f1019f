// AssemblyScript's numeric types. The kernel compiler gives them their width; to tsc they are all `number`.
type i32 = number;
type f32 = number;
type f64 = number;
