#include "utility/text.h"

#include <algorithm>
#include <iterator>
#include <random>

#include <utf8.h>

namespace cupola {

namespace {

constexpr std::string_view HEX_DIGITS = "0123456789abcdef";
constexpr std::size_t ID_BYTE_COUNT = 12;

}

std::u16string toUtf16(const std::string& text) {
    return utf8::utf8to16(utf8::replace_invalid(text));
}

std::string toUtf8(std::u16string_view text) {
    std::string result;
    try {
        utf8::utf16to8(text.begin(), text.end(), std::back_inserter(result));
    } catch (const utf8::invalid_utf16&) {
        // `result` holds everything before the unpaired surrogate.
    }
    return result;
}

std::string truncateUtf8(std::string text, std::size_t maxByteCount) {
    text.resize(std::min(text.size(), maxByteCount));
    text.erase(utf8::find_invalid(text.begin(), text.end()), text.end());
    return text;
}

std::string encodeHex(std::string_view bytes) {
    std::string digits;
    for (const unsigned char byte : bytes) {
        digits += HEX_DIGITS[byte >> 4];
        digits += HEX_DIGITS[byte & 15];
    }
    return digits;
}

std::string createRandomId() {
    std::random_device device;
    std::string bytes(ID_BYTE_COUNT, 0);
    std::ranges::generate(bytes, [&] { return static_cast<char>(device()); });
    return encodeHex(bytes);
}

bool isValidId(std::string_view text) {
    return text.size() == 2 * ID_BYTE_COUNT && text.find_first_not_of(HEX_DIGITS) == std::string_view::npos;
}

}
