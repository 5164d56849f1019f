source 'https://rubygems.org'

ruby '>= 3.2'

gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'fastlane', '~> 2.228'

# The versions that React Native's CocoaPods scripts work with.
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'xcodeproj', '< 1.26.0'
gem 'concurrent-ruby', '< 1.3.4'

# Ruby 3.4 removed these from its standard library.
gem 'abbrev'
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
