#include "server/Socket.h"

#include <utility>

#include <asio/io_context.hpp>
#include <asio/ip/host_name.hpp>
#include <asio/ip/tcp.hpp>
#include <asio/ip/v6_only.hpp>

namespace cupola {

using asio::ip::tcp;

namespace {

constexpr asio::ip::port_type FIRST_PORT = 17700;
constexpr asio::ip::port_type LAST_PORT = 17707;

/// Sockets are written once per poll, so this buffer bounds the throughput.
constexpr int SEND_BUFFER_BYTES = 1 << 20;

void closeOnFailure(tcp::socket& socket, asio::error_code error) {
    if (error && error != asio::error::would_block && error != asio::error::interrupted) {
        socket.close(error);
    }
}

/// A helper process that the host starts would otherwise keep the socket open after the plug-in has closed it.
void disableInheritance(tcp::socket::native_handle_type handle) {
#ifdef _WIN32
    SetHandleInformation(reinterpret_cast<HANDLE>(static_cast<SOCKET>(handle)), HANDLE_FLAG_INHERIT, 0);
#else
    fcntl(handle, F_SETFD, FD_CLOEXEC);
#endif
}

tcp::acceptor listenOnPort(asio::io_context& context, asio::ip::port_type port) {
    tcp::acceptor acceptor(context);
    asio::error_code ipv6Error;
    acceptor.open(tcp::v6(), ipv6Error);
    if (ipv6Error) {
        acceptor.open(tcp::v4());
    } else {
        acceptor.set_option(asio::ip::v6_only(false));
    }
    disableInheritance(acceptor.native_handle());
#ifndef _WIN32
    // Permits a port in TIME_WAIT. Windows does so by default, and there this option would share a port that is in use.
    acceptor.set_option(tcp::acceptor::reuse_address(true));
#endif
    acceptor.bind({ipv6Error ? tcp::v4() : tcp::v6(), port});
    acceptor.listen();
    acceptor.non_blocking(true);
    return acceptor;
}

tcp::acceptor listenOnFreePort(asio::io_context& context) {
    for (auto port = FIRST_PORT; port <= LAST_PORT; ++port) {
        try {
            return listenOnPort(context, port);
        } catch (const std::system_error&) {
            // In use, or reserved by the system.
        }
    }
    return listenOnPort(context, 0);
}

}

struct Socket::Implementation {
    tcp::socket socket;
};

Socket::Socket(std::unique_ptr<Implementation> implementation) : implementation_(std::move(implementation)) {
    tcp::socket& socket = implementation_->socket;
    disableInheritance(socket.native_handle());
    asio::error_code error;
    socket.set_option(tcp::no_delay(true), error);
    socket.set_option(tcp::socket::send_buffer_size(SEND_BUFFER_BYTES), error);
    socket.non_blocking(true, error);
    closeOnFailure(socket, error);
}

Socket::~Socket() = default;

bool Socket::isOpen() const {
    return implementation_->socket.is_open();
}

bool Socket::isPeerLoopback() const {
    asio::error_code error;
    const asio::ip::address address = implementation_->socket.remote_endpoint(error).address();
    if (address.is_v6() && address.to_v6().is_v4_mapped()) {
        return asio::ip::make_address_v4(asio::ip::v4_mapped, address.to_v6()).is_loopback();
    }
    return address.is_loopback();
}

std::size_t Socket::readSome(std::span<std::uint8_t> buffer) {
    asio::error_code error;
    const std::size_t byteCount = implementation_->socket.read_some(asio::buffer(buffer.data(), buffer.size()), error);
    closeOnFailure(implementation_->socket, error);
    return byteCount;
}

std::size_t Socket::writeSome(std::span<const std::uint8_t> bytes) {
    asio::error_code error;
    const std::size_t byteCount = implementation_->socket.write_some(asio::buffer(bytes.data(), bytes.size()), error);
    closeOnFailure(implementation_->socket, error);
    return byteCount;
}

void Socket::shutdownOutput() {
    asio::error_code error;
    implementation_->socket.shutdown(tcp::socket::shutdown_send, error);
    closeOnFailure(implementation_->socket, error);
}

void Socket::close() {
    asio::error_code ignoredError;
    implementation_->socket.close(ignoredError);
}

struct Listener::Implementation {
    asio::io_context context;
    tcp::acceptor acceptor = listenOnFreePort(context);
    int port = acceptor.local_endpoint().port();
};

Listener::Listener() : implementation_(std::make_unique<Implementation>()) {}

Listener::~Listener() = default;

int Listener::getPort() const {
    return implementation_->port;
}

std::unique_ptr<Socket> Listener::acceptConnection() {
    asio::error_code error;
    Socket::Implementation accepted{implementation_->acceptor.accept(error)};
    return error ? nullptr : std::make_unique<Socket>(std::make_unique<Socket::Implementation>(std::move(accepted)));
}

std::string getComputerName() {
    asio::error_code ignoredError;
    const std::string name = asio::ip::host_name(ignoredError);
    return name.substr(0, name.find('.'));
}

}
