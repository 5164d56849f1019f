#pragma once

#include <cstddef>
#include <string>
#include <string_view>

namespace cupola {

std::u16string toUtf16(const std::string& text);

/// An unpaired surrogate, which is left where a host cuts a name short, ends the text.
std::string toUtf8(std::u16string_view text);

/// Returns the longest prefix of UTF-8 `text` that is valid and has at most `maxByteCount` bytes.
std::string truncateUtf8(std::string text, std::size_t maxByteCount);

std::string encodeHex(std::string_view bytes);

/// Returns 96 random bits as 24 hexadecimal digits, so that two ids joined stay within the protocol's 64 characters.
std::string createRandomId();

/// Whether `text` has the form that createRandomId returns.
bool isValidId(std::string_view text);

}
