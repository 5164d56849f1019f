#pragma once

#include <memory>
#include <span>
#include <string>

#include "wire/framing.h"

namespace cupola {

/// A non-blocking TCP connection. Any error, or a close by the peer, closes it.
class Socket {
public:
    struct Implementation;

    explicit Socket(std::unique_ptr<Implementation> implementation);
    ~Socket();

    bool isOpen() const;
    bool isPeerLoopback() const;

    /// Each returns the number of bytes transferred, which is 0 if the call would block.
    std::size_t readSome(std::span<std::uint8_t> buffer);
    std::size_t writeSome(std::span<const std::uint8_t> bytes);

    void shutdownOutput();
    void close();

private:
    std::unique_ptr<Implementation> implementation_;
};

/// A non-blocking TCP listener on every interface. It must outlive the sockets that it accepts.
class Listener {
public:
    /// Takes the first free port from 17700 to 17707, or else any free port. Throws std::system_error.
    Listener();
    ~Listener();

    int getPort() const;

    /// Returns null when no connection is pending.
    std::unique_ptr<Socket> acceptConnection();

private:
    struct Implementation;
    std::unique_ptr<Implementation> implementation_;
};

/// The first label of the computer's host name.
std::string getComputerName();

}
