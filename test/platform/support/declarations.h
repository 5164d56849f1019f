// Our own declarations of the Apple and React Native interfaces that native/ios uses, so that Clang can check that
// code on any system. They show that it is valid Objective-C and agrees with codegen, not that the calls are right.
#pragma once

#include <stdint.h>
#include <string.h>
#include <sys/socket.h>

// Language, dispatch and Foundation

#define nil ((id)0)
#define YES __objc_yes
#define NO __objc_no
#define NS_ASSUME_NONNULL_BEGIN
#define NS_ASSUME_NONNULL_END
typedef signed char BOOL;
typedef unsigned long NSUInteger;
typedef struct dispatch_queue *dispatch_queue_t;
typedef void (^dispatch_block_t)(void);
dispatch_queue_t dispatch_get_main_queue(void);
void dispatch_async(dispatch_queue_t, dispatch_block_t);
enum { NSUTF8StringEncoding };
@class NSError;

@protocol NSObject
@end
__attribute__((objc_root_class))
@interface NSObject <NSObject>
+ (instancetype)alloc;
+ (instancetype)new;
- (instancetype)init;
@end
@interface NSString : NSObject
@property (readonly) const char *UTF8String;
+ (instancetype)stringWithUTF8String:(const char *)bytes;
- (instancetype)initWithBytes:(const void *)bytes length:(NSUInteger)length encoding:(NSUInteger)encoding;
@end
@interface NSNumber : NSObject
@property (readonly) NSUInteger unsignedIntegerValue;
+ (NSNumber *)numberWithChar:(char)value;
+ (NSNumber *)numberWithBool:(BOOL)value;
+ (NSNumber *)numberWithInt:(int)value;
+ (NSNumber *)numberWithUnsignedShort:(unsigned short)value;
+ (NSNumber *)numberWithUnsignedLong:(unsigned long)value;
@end
@interface NSArray<Item> : NSObject
- (NSUInteger)countByEnumeratingWithState:(void *)state objects:(void *)buffer count:(NSUInteger)count;
@end
@interface NSDictionary<Key, Value> : NSObject
@property (readonly) NSArray<Value> *allValues;
+ (instancetype)dictionaryWithObjects:(const id[])objects forKeys:(const id[])keys count:(NSUInteger)count;
- (Value)objectForKeyedSubscript:(Key)key;
@end
@interface NSMutableDictionary<Key, Value> : NSDictionary<Key, Value>
- (void)setObject:(Value)value forKeyedSubscript:(Key)key;
@end
@interface NSCountedSet<Item> : NSObject
@property (readonly) NSArray<Item> *allObjects;
- (void)addObject:(Item)item;
- (void)removeObject:(Item)item;
- (void)removeAllObjects;
- (NSUInteger)countForObject:(Item)item;
@end
@interface NSMutableData : NSObject
@property (readonly) void *mutableBytes;
+ (instancetype)dataWithLength:(NSUInteger)length;
@end
@interface NSUUID : NSObject
@property (readonly) NSString *UUIDString;
+ (instancetype)UUID;
@end
@interface NSNotification : NSObject
@property (readonly) NSDictionary *userInfo;
@end
@interface NSNotificationCenter : NSObject
@property (class, readonly) NSNotificationCenter *defaultCenter;
- (void)addObserver:(id)observer selector:(SEL)selector name:(NSString *)name object:(id)object;
- (void)removeObserver:(id)observer;
@end

// UIKit

@interface UIDevice : NSObject
@property (class, readonly) UIDevice *currentDevice;
@property (readonly) NSString *name;
@end
@interface UIApplication : NSObject
@property (class, readonly) UIApplication *sharedApplication;
@property BOOL idleTimerDisabled;
@end

// AVFAudio

typedef int32_t OSStatus;
typedef uint32_t AVAudioFrameCount;
typedef struct AudioTimeStamp AudioTimeStamp;
typedef struct { void *mData; } AudioBuffer;
typedef struct { AudioBuffer mBuffers[1]; } AudioBufferList;
typedef OSStatus (^AVAudioSourceNodeRenderBlock)(BOOL *, const AudioTimeStamp *, AVAudioFrameCount, AudioBufferList *);
enum { noErr, AVAudioSessionInterruptionTypeBegan, AVAudioSessionRouteChangeReasonOldDeviceUnavailable };
enum { AVAudioSessionSetActiveOptionNotifyOthersOnDeactivation };
extern NSString *AVAudioSessionCategoryPlayback, *AVAudioSessionInterruptionTypeKey, *AVAudioSessionRouteChangeReasonKey;
extern NSString *AVAudioSessionInterruptionNotification, *AVAudioSessionRouteChangeNotification;
extern NSString *AVAudioSessionMediaServicesWereResetNotification, *AVAudioEngineConfigurationChangeNotification;

@interface AVAudioSession : NSObject
+ (AVAudioSession *)sharedInstance;
- (BOOL)setCategory:(NSString *)category error:(NSError **)error;
- (BOOL)setActive:(BOOL)isActive error:(NSError **)error;
- (BOOL)setActive:(BOOL)isActive withOptions:(NSUInteger)options error:(NSError **)error;
@end
@interface AVAudioFormat : NSObject
- (instancetype)initStandardFormatWithSampleRate:(double)sampleRate channels:(uint32_t)channels;
@end
@interface AVAudioNode : NSObject
@end
@interface AVAudioSourceNode : AVAudioNode
- (instancetype)initWithFormat:(AVAudioFormat *)format renderBlock:(AVAudioSourceNodeRenderBlock)block;
@end
@interface AVAudioEngine : NSObject
@property (readonly) AVAudioNode *mainMixerNode;
- (void)attachNode:(AVAudioNode *)node;
- (void)connect:(AVAudioNode *)source to:(AVAudioNode *)destination format:(AVAudioFormat *)format;
- (BOOL)startAndReturnError:(NSError **)error;
- (void)stop;
@end

// dns_sd

typedef struct DNSService *DNSServiceRef;
typedef uint32_t DNSServiceFlags;
typedef int32_t DNSServiceErrorType;
enum { kDNSServiceErr_NoError, kDNSServiceErr_PolicyDenied, kDNSServiceFlagsAdd, kDNSServiceInterfaceIndexAny, kDNSServiceMaxDomainName };
enum { kDNSServiceClass_IN, kDNSServiceType_SRV, kDNSServiceType_TXT, kDNSServiceProtocol_IPv4, kDNSServiceProtocol_IPv6 };

#define DNS_REQUEST DNSServiceRef *, DNSServiceFlags, uint32_t
#define DNS_REPLY DNSServiceRef, DNSServiceFlags, uint32_t, DNSServiceErrorType, const char *
DNSServiceErrorType DNSServiceBrowse(DNS_REQUEST, const char *, const char *, void (*)(DNS_REPLY, const char *, const char *, void *), void *);
DNSServiceErrorType DNSServiceQueryRecord(DNS_REQUEST, const char *, uint16_t, uint16_t,
                                          void (*)(DNS_REPLY, uint16_t, uint16_t, uint16_t, const void *, uint32_t, void *), void *);
DNSServiceErrorType DNSServiceGetAddrInfo(DNS_REQUEST, uint32_t, const char *,
                                          void (*)(DNS_REPLY, const struct sockaddr *, uint32_t, void *), void *);
DNSServiceErrorType DNSServiceSetDispatchQueue(DNSServiceRef, dispatch_queue_t);
DNSServiceErrorType DNSServiceConstructFullName(char *, const char *, const char *, const char *);
void DNSServiceRefDeallocate(DNSServiceRef);
uint16_t TXTRecordGetCount(uint16_t, const void *);
DNSServiceErrorType TXTRecordGetItemAtIndex(uint16_t, const void *, uint16_t, uint16_t, char *, uint8_t *, const void **);

// React Native's Objective-C++ layer, whose own headers need UIKit

#ifdef __cplusplus
#include <ReactCommon/TurboModule.h>

namespace facebook::react {
struct EventEmitterCallback {};
struct ObjCTurboModule : TurboModule {
    struct InitParams {
        std::shared_ptr<CallInvoker> jsInvoker;
    };
};
} // namespace facebook::react

@class EventEmitterCallbackWrapper;
@protocol RCTBridgeModule <NSObject>
+ (NSString *)moduleName;
@end
@protocol RCTModuleProvider <NSObject>
- (std::shared_ptr<facebook::react::TurboModule>)getTurboModule:(const facebook::react::ObjCTurboModule::InitParams &)params;
@end
@protocol RCTTurboModule <RCTModuleProvider>
@end
@protocol RCTInitializing <NSObject>
- (void)initialize;
@end
@protocol RCTInvalidating <NSObject>
- (void)invalidate;
@end
@interface RCTArrayBuffer : NSObject
@property (readonly) void *mutableBytes;
@end
#endif
